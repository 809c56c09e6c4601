:root {
  color-scheme: light dark;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

.tool :is(button, input, select) {
  box-sizing: border-box;
  min-height: 32px;
  font: inherit;
}

.tool label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.tool .actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: 8px;
}
