.cover {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  width: 100%;
  aspect-ratio: 1 / 1.46;
  overflow: hidden;
  border-radius: 2% 6% 6% 2% / 1.5% 4% 4% 1.5%;
  background: linear-gradient(90deg, #0003 4.5%, #fff2 4.5% 5.2%, transparent 5.2%) var(--cover, var(--surface-tinted));
  box-shadow:
    0 1px 2px #0f172a26,
    0 8px 16px -8px #0f172a59;
  color: var(--ink);
  text-align: center;
  object-fit: cover;
  container-type: inline-size;
}

/* A generated cover is a picture: its words come from attributes, so that the page's text does not repeat them. */
.cover span {
  display: -webkit-box;
  flex: none;
  max-width: 100%;
  padding-inline: 11cqw 7cqw;
  overflow: hidden;
  -webkit-box-orient: vertical;
}

.cover span::before {
  content: attr(data-text);
}

.cover span:first-child {
  font: 600 var(--size) / 1.2 var(--serif);
  -webkit-line-clamp: 6;
}

.cover span:last-child {
  min-width: 30cqw;
  margin-top: 7cqw;
  padding-top: 7cqw;
  background: linear-gradient(var(--ink) 0 0) calc(50% + 2cqw) 0 / 18cqw max(1px, 0.8cqw) no-repeat;
  font-size: 6.5cqw;
  line-height: 1.35;
  letter-spacing: 0.06em;
  text-transform: uppercase;
  -webkit-line-clamp: 2;
}

.book-grid {
  display: grid;
  grid-template-columns: repeat(2, 1fr);
  gap: 32px clamp(18px, 2.6vw, 36px);
}

.book-card {
  position: relative;
  display: flex;
  flex-direction: column;
}

.book-card .cover {
  margin-bottom: 14px;
}

/* Makes the whole card the link's target. */
.book-card a::after {
  position: absolute;
  inset: 0;
  content: '';
}

.book-title {
  display: -webkit-box;
  overflow: hidden;
  color: inherit;
  font: 600 1.125rem/1.3 var(--serif);
  text-decoration: none;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

a.book-title:hover {
  text-decoration: underline;
}

.book-author {
  display: block;
  margin-top: 2px;
  overflow: hidden;
  color: var(--text-secondary);
  font-size: 0.9375rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.book-offer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 8px;
  margin-top: auto;
  padding-top: 8px;
}

.letters {
  display: flex;
  justify-content: space-between;
  margin-top: -8px;
  padding-block: 4px;
  overflow-x: auto;
  border-block: 1px solid var(--border);
}

/* The fade shows that the row scrolls. The padding lets its last letter leave the fade. */
@media (max-width: 1239px) {
  .letters {
    padding-right: 40px;
    mask-image: linear-gradient(to left, transparent, #000 64px);
  }
}

.letters a {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 12px;
  color: var(--text-secondary);
  font-weight: 600;
  text-decoration: none;
  text-transform: uppercase;
}

.letters a:hover,
.letters [aria-current] {
  background: var(--primary-container);
  color: var(--primary-text);
}

.pager {
  display: flex;
  justify-content: center;
  gap: 12px;
  margin-top: 16px;
}

.book-page {
  display: grid;
  gap: 24px clamp(32px, 5vw, 72px);
  align-items: start;
}

.book-page > .stack {
  gap: 20px;
}

.book-display {
  display: grid;
  place-items: center;
  padding: clamp(28px, 5vw, 64px);
  border-radius: 28px;
  background: var(--surface-tinted);
}

.book-display .cover {
  width: min(100%, 48vw, 320px);
  box-shadow: 0 24px 40px -16px #0f172a80;
}

.book-page h1 {
  font-size: clamp(1.5rem, 1.1rem + 1.5vw, 2.25rem);
  text-wrap: balance;
}

.byline {
  margin-top: 8px;
  color: var(--text-secondary);
  font-size: 1.1875rem;
}

.book-price {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 14px;
}

.book-price strong {
  font-size: 2rem;
  line-height: 1.1;
}

@media (min-width: 600px) {
  .book-grid {
    grid-template-columns: repeat(3, 1fr);
  }
}

@media (min-width: 760px) {
  .book-page {
    grid-template-columns: 5fr 6fr;
  }
}

@media (min-width: 1000px) {
  .book-grid {
    grid-template-columns: repeat(6, 1fr);
  }
}

@media (hover: hover) and (prefers-reduced-motion: no-preference) {
  .book-card .cover {
    transition: translate 0.15s;
  }

  .book-card:hover .cover {
    translate: 0 -4px;
  }
}
