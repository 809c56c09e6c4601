/* A phone draws neither scroll bar gutters nor a focus ring around a text field. */
#root * {
  scrollbar-width: none;
}

#root :is(input, textarea) {
  outline: none;
}

[data-system-bars='ios'] {
  --status-bar-height: 47px;
  --home-bar-height: 34px;
}

[data-system-bars='android'] {
  --status-bar-height: 32px;
  --home-bar-height: 24px;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
[data-system-bars] > div[style*='safe-area-inset'] {
  padding-top: var(--status-bar-height) !important;
  padding-bottom: var(--home-bar-height) !important;
}

[data-system-bars]::before,
[data-system-bars]::after {
  position: fixed;
  z-index: 1;
  mix-blend-mode: difference;
  pointer-events: none;
}

[data-system-bars]::before {
  content: '9:41';
  top: 0;
  left: 32px;
  color: white;
  font: 15px / var(--status-bar-height) Geist-SemiBold;
}

[data-system-bars]::after {
  content: '';
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: white;
}
