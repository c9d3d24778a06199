.screen {
  display: flex;
  flex-direction: column;
  height: 100%;
}
.header {
  flex-shrink: 0;
  height: 44px;
  padding: 0 12px 0 8px;
  border-bottom: 1px solid var(--border);
}
.header-title {
  margin-left: 4px;
}
.logo {
  width: 28px;
  height: 28px;
}
.toolbar {
  flex-shrink: 0;
  padding-bottom: 6px;
}
.content {
  flex: 1 1 0;
  min-height: 0;
  overflow-y: auto;
}
.footer {
  flex-shrink: 0;
  border-top-left-radius: 16px;
  border-top-right-radius: 16px;
  background-color: var(--card);
}

.enabled {
  cursor: pointer;
}
.button {
  display: flex;
  flex-shrink: 0;
  align-items: center;
  justify-content: center;
  min-height: 32px;
  border-radius: 10px;
  font-weight: 700;
  white-space: nowrap;
}
.button.enabled:hover,
.button.enabled:focus {
  opacity: 0.85;
}
.button.enabled:active {
  opacity: 0.7;
}
.button.disabled {
  opacity: 0.4;
}
.primary {
  min-height: 36px;
  background-color: var(--accent);
  color: var(--background);
}
.secondary {
  padding: 0 6px;
  border: 1px solid var(--accent);
  color: var(--accentText);
}
.link {
  min-height: 24px;
  margin-left: 8px;
  color: var(--accentText);
  font-size: 12px;
}
.arrow {
  width: 28px;
  padding-bottom: 3px;
  font-size: 22px;
  font-weight: 400;
}
.arrow.enabled:hover {
  background-color: var(--border);
}

.field {
  margin-bottom: 10px;
}
.field-label {
  margin-bottom: 4px;
  font-size: 12px;
  font-weight: 700;
}
.field-error {
  margin-top: 4px;
  color: var(--errorText);
  font-size: 12px;
}
.input {
  width: 100%;
  height: 32px;
  margin: 0;
  padding: 0 8px;
  border: 1px solid var(--track);
  border-radius: 8px;
  background-color: var(--card);
  color: var(--text);
  font-size: 13px;
}
.input:focus {
  border-color: var(--accent);
}

.card {
  margin-bottom: 8px;
  padding: 10px 12px;
  border: 1px solid var(--card);
  border-radius: 12px;
  background-color: var(--card);
}
.card.enabled:hover,
.card.enabled:focus {
  border-color: var(--accent);
}
.card-line {
  margin-top: 4px;
  font-size: 12px;
}
.badge {
  flex-shrink: 0;
  margin-left: 6px;
  padding: 3px 8px;
  border-radius: 10px;
  font-size: 11px;
  font-weight: 700;
  white-space: nowrap;
}

.notice {
  display: flex;
  align-items: center;
  margin-bottom: 8px;
  padding: 8px 10px;
  overflow: hidden;
  border-radius: 10px;
  font-size: 12px;
}
.notice .link {
  color: var(--text);
}
.loading {
  padding: 24px 0;
  text-align: center;
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  padding: 12px 12px 0;
  text-align: center;
}
.mascot {
  width: 88px;
  height: 88px;
}
.empty-message {
  margin: 6px 0 16px;
}
