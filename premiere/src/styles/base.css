* {
  box-sizing: border-box;
}
html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  background-color: var(--background);
  color: var(--text);
  font-family: 'Adobe Clean', sans-serif;
  font-size: 13px;
}

.row {
  display: flex;
  align-items: center;
}
.grow {
  flex: 1 1 0;
  min-width: 0;
}
.column {
  width: 100%;
  max-width: 720px;
  margin: 0 auto;
  padding: 10px 12px;
}
.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.heading {
  font-size: 15px;
  font-weight: 700;
}
.strong {
  font-weight: 700;
}
.muted {
  color: var(--secondaryText);
  font-size: 12px;
}
.hint {
  margin-top: 12px;
  color: var(--secondaryText);
  font-size: 12px;
  text-align: center;
}

.accent {
  background-color: var(--accentTint);
  color: var(--accentText);
}
.info {
  background-color: var(--infoTint);
  color: var(--infoText);
}
.error {
  background-color: var(--errorTint);
  color: var(--errorText);
}
.success {
  background-color: var(--successTint);
}
.success,
.success-text {
  color: var(--successText);
}
.warning {
  background-color: var(--warningTint);
}
.warning,
.warning-text {
  color: var(--warningText);
}
