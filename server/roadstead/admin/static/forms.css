/* Buttons, fields, search, filters and paging. */

.button,
.text-button {
  min-height: 44px;
  border: 0;
  background: none;
  cursor: pointer;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  padding: 0 20px;
  border: 1px solid currentColor;
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
  font: 600 14px var(--heading-font);
  white-space: nowrap;
}

.button:hover {
  filter: brightness(0.96);
  text-decoration: none;
}

.button:active {
  filter: brightness(0.9);
}

.button.primary {
  border: 0;
  background: var(--gold-gradient);
  color: var(--on-gold);
}

.button.danger {
  color: var(--error);
}

.text-button {
  padding: 0;
  color: var(--accent);
  font: inherit;
  font-weight: 600;
}

.text-button:hover {
  text-decoration: underline;
}

.button-row,
.search,
.chips,
.pager {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.pager {
  justify-content: flex-end;
}

.field {
  display: grid;
  gap: 6px;
}

.field label {
  font-size: 14px;
  font-weight: 600;
}

input,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 10px 12px;
  border: 1px solid var(--field-border);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
  font-size: 16px;
  line-height: 1.35;
}

input:focus-visible,
textarea:focus-visible {
  outline-offset: -1px;
}

textarea {
  resize: vertical;
}

::placeholder {
  color: var(--text-muted);
}

[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}

.field-error {
  display: flex;
  gap: 6px;
  color: var(--error);
  font-size: 14px;
}

.search-input {
  position: relative;
  flex: 1 1 260px;
}

.search-input .icon {
  position: absolute;
  top: 12px;
  left: 12px;
  color: var(--text-muted);
}

.search-input input {
  padding-left: 40px;
}

.chips a {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
  padding: 0 18px;
  border: 1px solid var(--divider);
  border-radius: 22px;
  background: var(--card);
  color: var(--text);
  font: 600 13px var(--heading-font);
}

.chips a[aria-current] {
  background: var(--text);
  color: var(--card);
}
