/* The page frames. Below 1024 px the sidebar becomes a top bar and columns stack. */

.frame {
  display: grid;
  grid-template-columns: 248px minmax(0, 1fr);
  min-height: 100vh;
  background: linear-gradient(90deg, var(--header) 248px, var(--page) 248px);
}

.sidebar {
  --accent: var(--gold);
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 20px;
  height: 100vh;
  padding: 24px 16px 12px;
  overflow-y: auto;
  background: var(--header);
  color: var(--on-header-muted);
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 0 8px;
  color: var(--on-header);
  font: 700 19px/1.2 var(--heading-font);
}

.brand:hover {
  text-decoration: none;
}

.brand small {
  display: block;
  color: var(--gold);
  font: 13px/1.4 var(--text-font);
}

.sidebar ul + ul {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--header-raised);
}

.sidebar nav a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 10px;
  color: var(--on-header);
  font-weight: 500;
  text-decoration: none;
  white-space: nowrap;
}

.sidebar nav a:hover {
  background: var(--header-raised);
}

.sidebar nav a[aria-current] {
  background: var(--gold);
  color: var(--on-gold);
  font-weight: 600;
}

.account {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  margin-top: auto;
  padding: 0 12px;
  font-size: 14px;
}

.frame main {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 100%;
  max-width: 1240px;
  margin: 0 auto;
  padding: 32px;
}

.page-heading {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  justify-content: space-between;
  gap: 16px;
  margin-bottom: 8px;
}

.subtitle {
  margin-top: 6px;
  color: var(--text-muted);
}

.subtitle .badge {
  margin-right: 6px;
}

.back-link {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  margin-top: -16px;
  font-size: 14px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.spread {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 350px;
  align-items: start;
  gap: 16px;
}

.panel-page {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 32px;
  min-height: 100vh;
  padding: 24px 24px 12vh;
  background: var(--header);
}

.panel {
  width: min(420px, 100%);
  padding: 32px;
  border-radius: 24px;
  background: var(--card);
}

.stack > h3 {
  margin-bottom: -8px;
}

/* A mouse needs less room than a finger, and every link then fits a laptop's screen. */
@media (pointer: fine) {
  .sidebar nav a {
    min-height: 38px;
  }
}

@media (max-width: 1023px) {
  .frame {
    display: block;
    background: none;
  }

  .sidebar {
    position: static;
    flex-flow: row wrap;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    height: auto;
    padding: 16px;
  }

  .sidebar nav {
    order: 1;
    width: 100%;
  }

  .sidebar ul {
    display: flex;
    flex-wrap: wrap;
  }

  .sidebar ul + ul {
    margin-top: 4px;
    padding-top: 4px;
  }

  .sidebar nav a {
    font-size: 14px;
  }

  .sidebar nav .icon {
    display: none;
  }

  .account {
    flex-direction: row;
    align-items: center;
    gap: 16px;
    margin: 0;
  }

  .frame main {
    padding: 24px 20px;
  }
}

@media (max-width: 1119px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}
