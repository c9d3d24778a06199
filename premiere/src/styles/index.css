/* UXP has flexbox but no grid, gap, transition or web font. bundle.ts declares the colours. */
@import './base.css';
@import './components.css';
@import './screens.css';
