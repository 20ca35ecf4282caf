.basket-lines {
  padding-block: 4px;
}

.basket-lines li {
  display: grid;
  grid-template-columns: clamp(56px, 14vw, 84px) 1fr auto;
  gap: clamp(14px, 2vw, 20px);
  align-items: start;
  padding-block: 20px;
}

.basket-lines li + li {
  border-top: 1px solid var(--border);
}

.basket-lines form {
  display: flex;
  align-items: center;
  gap: 16px;
  width: max-content;
  margin-top: 12px;
}

.stepper {
  display: inline-flex;
  align-items: center;
  border-radius: 24px;
  background: var(--surface-tinted);
  font-weight: 600;
}

.stepper span {
  min-width: 20px;
  text-align: center;
}

.stepper button {
  width: 44px;
  height: 44px;
  border: 0;
  border-radius: 22px;
  background: none;
  font-size: 1.25rem;
}

.stepper button:enabled:hover {
  background: var(--border);
}

.stepper button:disabled {
  opacity: 0.35;
  cursor: not-allowed;
}

.summary-lines li {
  display: grid;
  grid-template-columns: 48px 1fr auto;
  gap: 14px;
  align-items: center;
}

.summary-lines li + li {
  margin-top: 14px;
}

.summary-lines .book-title {
  font-size: 1rem;
}

.requested-book {
  display: grid;
  grid-template-columns: 6rem 1fr;
  gap: 20px;
  align-items: center;
  order: -1;
}

.order-status {
  padding: clamp(24px, 3.5vw, 44px);
}

.progress {
  display: flex;
  margin-block: 20px 12px;
}

.progress li {
  position: relative;
  flex: 1;
  padding-top: 32px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  text-align: center;
}

.progress li::after {
  position: absolute;
  top: 0;
  left: calc(50% - 12px);
  z-index: 1;
  box-sizing: border-box;
  width: 24px;
  height: 24px;
  border: 3px solid var(--border);
  border-radius: 50%;
  background: var(--surface);
  content: '';
}

.progress li + li::before {
  position: absolute;
  top: 10px;
  right: 50%;
  width: 100%;
  border-top: 4px solid var(--border);
  content: '';
}

.progress li.done {
  color: var(--text);
  font-weight: 600;
}

.progress li.done::before {
  border-color: var(--primary);
}

.progress li.done::after {
  border: 8px solid var(--primary);
}

.order-destination {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(15rem, 1fr));
  gap: 20px 32px;
  padding: 20px 24px;
  border-radius: 14px;
  background: var(--surface-tinted);
}

.order-destination .stack {
  gap: 8px;
}

.order-destination .rows > div {
  padding-block: 3px;
  border: 0;
  font-size: 0.9375rem;
}

@media (min-width: 900px) {
  .requested-book {
    order: 0;
  }
}
