/* Cards, badges, lists and tables. */

.card {
  padding: 20px;
  border-radius: 16px;
  background: var(--card);
  scroll-margin-top: 160px;
  box-shadow: 0 2px 8px #0e25380f;
}

.success {
  background: var(--success-fill);
  color: var(--success);
}

.waiting {
  background: var(--waiting-fill);
  color: var(--waiting);
}

.info {
  background: var(--info-fill);
  color: var(--info);
}

.neutral {
  background: var(--neutral-fill);
  color: var(--neutral);
}

.error {
  background: var(--error-fill);
  color: var(--error);
}

.badge {
  display: inline-block;
  margin: 1px 0;
  padding: 2px 8px;
  border-radius: 8px;
  font-size: 13px;
  font-weight: 600;
  white-space: nowrap;
}

a + .badge {
  margin-left: 6px;
}

.notice {
  display: flex;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 12px;
  font-size: 14px;
  font-weight: 500;
}

.icon-disc {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--accent-tint);
  color: var(--accent);
}

.icon-disc .icon {
  width: 55%;
  height: 55%;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 64px 24px;
  text-align: center;
}

.empty-state .icon-disc {
  width: 88px;
  height: 88px;
  margin-bottom: 8px;
}

.rows > li + li {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--divider);
}

.facts {
  display: grid;
  gap: 8px;
}

.facts > div {
  display: grid;
  grid-template-columns: min(30%, 180px) 1fr;
  gap: 12px;
}

.facts dt {
  color: var(--text-muted);
  overflow-wrap: normal;
}

.facts.amounts > div {
  grid-template-columns: 1fr auto;
}

.amounts dd,
.table .amount {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

.table {
  position: relative;
  overflow-x: auto;
}

.table table {
  width: 100%;
  border-collapse: collapse;
}

.table :is(th, td) {
  padding: 12px;
  text-align: left;
  overflow-wrap: break-word;
}

.table td:first-child {
  overflow-wrap: anywhere;
}

.table :is(th, td):first-child {
  padding-left: 0;
}

.table :is(th, td):last-child {
  padding-right: 0;
}

.table th {
  font-weight: 600;
  white-space: nowrap;
}

.table thead th {
  padding-top: 0;
  color: var(--text-muted);
  font-size: 13px;
}

.table tbody tr {
  border-top: 1px solid var(--divider);
}

.table tbody tr:last-child > * {
  padding-bottom: 0;
}

.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: 64px;
  height: 48px;
  border-radius: 8px;
  background: var(--accent-tint);
  color: var(--accent);
  object-fit: cover;
}

.with-thumbnail,
.queue-item {
  display: flex;
  align-items: center;
  gap: 14px;
}

.queue-item {
  color: inherit;
  font-weight: inherit;
}

.queue-item > div {
  flex: 1;
}

.queue-item:hover,
.queue-card > a:hover {
  text-decoration: none;
}

.queue-item:hover strong,
.queue-card > a:hover h2 {
  text-decoration: underline;
}

.queue-cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(290px, 30%), 1fr));
  gap: 16px;
}

.queue-card > a {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 14px;
  padding-bottom: 14px;
  border-bottom: 1px solid var(--divider);
  color: inherit;
}

.figure {
  margin-left: auto;
  font: 700 36px/1 var(--heading-font);
}

.criterion {
  display: flex;
  align-items: center;
  gap: 6px;
  font-weight: 600;
  white-space: nowrap;
}

.criterion.met .icon {
  color: var(--success);
}

.criterion.not-met .icon {
  color: var(--error);
}
