.sign-in {
  max-width: 360px;
}
.sign-in-links {
  flex-wrap: wrap;
  justify-content: space-between;
  margin: -6px 0 8px;
}
.sign-in-links .link {
  margin-left: 0;
  font-weight: 400;
}

.progress-track {
  height: 4px;
  margin-top: 8px;
  border-radius: 2px;
  background-color: var(--track);
}
.progress-fill {
  height: 4px;
  border-radius: 2px;
  background-color: var(--accent);
}

.quote-line {
  padding: 4px 0;
}
.quote-total {
  margin-top: 6px;
  padding-top: 10px;
  border-top: 1px solid var(--border);
}

.language-dropdown {
  width: 96px;
  margin-left: 8px;
}
.match-position {
  margin: 0 4px 0 8px;
  white-space: nowrap;
}
.page-bar {
  margin-top: 6px;
}
.send-buttons {
  margin-top: 4px;
  font-size: 12px;
}
.send-buttons .button {
  flex: 1 1 auto;
  margin-left: 6px;
}

.paragraph {
  margin-bottom: 14px;
}
.timecode {
  flex-shrink: 0;
  padding: 4px 8px;
  color: var(--secondaryText);
  font-family: Menlo, Consolas, monospace;
  font-size: 11px;
}
.timecode:hover,
.timecode:focus {
  color: var(--accentText);
}
.paragraph-text {
  font-size: 14px;
}
.word {
  display: inline-block;
  padding: 2px 0;
  border-radius: 3px;
  cursor: pointer;
}
/* The bidirectional algorithm would reverse a run of Latin words that are inline blocks. */
[dir='rtl'] .word {
  display: inline;
}
.word:hover {
  background-color: var(--border);
}
.word.match {
  background-color: var(--matchHighlight);
}
.word.clicked {
  background-color: var(--spokenWordHighlight);
}
.word.current-match {
  background-color: var(--warning);
  color: var(--background);
}
