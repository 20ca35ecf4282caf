button,
input,
textarea {
  color: inherit;
  font: inherit;
}

button,
summary {
  cursor: pointer;
}

input:where(:not([type='radio'])),
textarea {
  min-height: 50px;
  padding: 11px 16px;
  border: 1px solid var(--control-border);
  border-radius: 14px;
  background: var(--surface);
}

textarea {
  resize: vertical;
}

::placeholder {
  color: var(--text-secondary);
}

/* A floated legend is laid out inside the fieldset, like any other child. */
legend {
  float: left;
  padding: 0;
}

.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px 22px;
  border: 0;
  border-radius: 30px;
  background: var(--primary);
  color: #ffffff;
  font-weight: 600;
  text-decoration: none;
}

.button.large {
  width: 100%;
  min-height: 56px;
  font-size: 1.0625rem;
}

.button.secondary {
  background: var(--primary-container);
  color: var(--primary-text);
}

.button:hover {
  filter: brightness(0.94);
}

.button:active {
  filter: brightness(0.86);
}

.basket-link {
  padding-inline: 18px;
}

.link-button {
  padding: 10px 0;
  border: 0;
  background: none;
  color: var(--text-secondary);
  font-size: 0.9375rem;
  text-decoration: underline;
  text-underline-offset: 3px;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.field label {
  font-size: 0.9375rem;
  font-weight: 600;
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(14rem, 1fr));
  gap: 16px;
}

.field-error {
  color: var(--danger);
  font-size: 0.9375rem;
}

[aria-invalid] {
  border-color: var(--danger);
  box-shadow: 0 0 0 1px var(--danger);
}

.option {
  display: grid;
  grid-template-columns: auto 1fr auto;
  gap: 14px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  cursor: pointer;
}

.option input {
  width: 22px;
  height: 22px;
  margin-top: 2px;
  accent-color: var(--primary);
}

.option:has(:checked) {
  border-color: var(--primary-text);
  background: var(--primary-container);
  box-shadow: 0 0 0 1px var(--primary-text);
}

.checkout:not(:has([value='collect']:checked)) .collect-only,
.checkout:not(:has([value='reserve']:checked)) .reserve-only,
.checkout:not(:has([value='ship']:checked)) .ship-only {
  display: none;
}
