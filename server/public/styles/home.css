.hero {
  display: grid;
  align-items: center;
  gap: 28px 48px;
  padding: clamp(28px, 4.5vw, 56px) clamp(24px, 5vw, 64px);
  border-radius: clamp(24px, 3vw, 32px);
  background: radial-gradient(circle at 80% 110%, #312e8166, transparent 55%) var(--inverse);
  color: #ffffff;
}

.hero .eyebrow {
  margin-bottom: 16px;
  color: var(--accent);
}

.hero h1 {
  font-size: clamp(2rem, 1rem + 2.4vw, 3rem);
  text-wrap: balance;
  line-height: 1.14;
}

.hero-summary {
  margin-top: 16px;
  color: #cbd5e1;
  font-size: 1.125rem;
}

.hero-books {
  display: flex;
  align-items: end;
  justify-content: center;
  gap: clamp(10px, 1.5vw, 18px);
  border-bottom: 3px solid #d4af37;
  padding-inline: 3%;
}

.hero-books a {
  flex: 0 1 9.5rem;
  text-decoration: none;
}

.hero-books a:nth-child(2) {
  flex-basis: 12rem;
}

.shelf,
.visit {
  margin-top: clamp(12px, 2vw, 28px);
}

.section-heading {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 16px;
  margin-bottom: 16px;
}

.section-heading a {
  flex: none;
  font-weight: 600;
  text-decoration: none;
}

.visit {
  display: grid;
  gap: 32px 80px;
  padding: clamp(24px, 4.5vw, 56px);
}

.visit address {
  padding-left: 16px;
  border-left: 3px solid #d4af37;
  font: 600 1.125rem/1.45 var(--serif);
}

.hours .today,
.hours .today dt {
  color: var(--text);
  font-weight: 600;
}

@media (min-width: 900px) {
  .hero {
    grid-template-columns: 1.25fr 1fr;
  }

  .visit {
    grid-template-columns: 3fr 2fr;
  }
}
