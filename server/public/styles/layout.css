.container {
  width: min(100% - clamp(32px, 8vw, 96px), 1240px);
  margin-inline: auto;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 24px;
  padding-block: clamp(20px, 3vw, 40px) clamp(48px, 6vw, 80px);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.card {
  padding: clamp(20px, 2.5vw, 28px);
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.columns {
  display: grid;
  gap: 16px 28px;
  align-items: start;
}

.prose {
  width: min(100%, 42rem);
  margin-inline: auto;
  font-size: 1.0625rem;
}

.rows > div {
  display: flex;
  justify-content: space-between;
  gap: 16px;
  padding-block: 10px;
  border-top: 1px solid var(--border);
  font-variant-numeric: tabular-nums;
}

.rows dt {
  color: var(--text-secondary);
}

.rows dd {
  text-align: right;
}

.rows .total {
  padding-bottom: 0;
  font-size: 1.25rem;
  font-weight: 600;
}

.rows .total dt {
  color: inherit;
}

.empty {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 16px;
  width: min(100%, 36rem);
  margin: auto;
  padding-block: 32px;
  text-align: center;
  overflow-wrap: anywhere;
}

.empty-shelf {
  width: 180px;
  color: var(--border);
}

.empty .cover {
  width: 140px;
}

.contact-links {
  display: flex;
  flex-wrap: wrap;
  gap: 0 24px;
}

.empty .contact-links {
  justify-content: center;
}

.contact-links a,
.site-header nav a,
.site-footer nav a,
.section-heading a {
  padding-block: 10px;
}

.site-header {
  border-bottom: 1px solid var(--border);
}

.site-header .container {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 16px;
  padding-block: 16px 4px;
}

.skip-link:not(:focus) {
  position: absolute;
  translate: 0 -200%;
}

.shop-name {
  flex: 1;
  color: inherit;
  font: 600 clamp(1.25rem, 1rem + 1.1vw, 1.75rem) / 1.2 var(--serif);
  text-decoration: none;
}

.search {
  position: relative;
  flex: 1 0 100%;
  order: 1;
}

.search input {
  width: 100%;
  padding-left: 52px;
  border-color: var(--border);
  border-radius: 28px;
}

.search button {
  position: absolute;
  inset: 0 auto 0 4px;
  display: grid;
  place-items: center;
  width: 48px;
  border: 0;
  border-radius: 28px;
  background: none;
  color: var(--text-secondary);
}

.site-header nav {
  display: flex;
  order: 2;
  gap: 32px;
  margin-top: -8px;
}

.site-header nav a {
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}

.site-header nav a:hover {
  color: var(--primary-text);
}

.site-footer {
  background: var(--inverse);
  color: #cbd5e1;
  font-size: 0.9375rem;
}

.site-footer .container {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(15rem, 1fr));
  gap: 16px 32px;
  padding-block: 44px;
}

.site-footer .shop-name {
  margin-bottom: 10px;
  color: #ffffff;
}

.site-footer nav,
.site-footer .contact-links {
  display: flex;
  flex-direction: column;
  align-items: start;
}

.site-footer a {
  color: inherit;
}

@media (min-width: 900px) {
  .columns {
    grid-template-columns: 1fr 25rem;
  }

  .sticky {
    position: sticky;
    top: 24px;
  }

  .site-header .container {
    flex-wrap: nowrap;
    gap: 32px;
    padding-block: 22px;
  }

  .site-header .shop-name {
    flex: 0 1 auto;
    max-width: 35%;
  }

  .search {
    flex: 1;
    order: 0;
  }

  .site-header nav {
    order: 0;
    margin: 0;
  }
}

@media (max-width: 420px) {
  .basket-link .icon {
    display: none;
  }
}
