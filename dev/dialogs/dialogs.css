dialog.tool {
  box-sizing: border-box;
  width: calc(100% - 24px);
  padding: 16px;
  border: 1px solid GrayText;
  border-radius: 16px;
  overflow-wrap: anywhere;
}

dialog.tool::backdrop {
  background: rgb(0 0 0 / 50%);
}

dialog.tool h2 {
  margin: 0 0 12px;
  font-size: 16px;
}

dialog.tool iframe {
  width: 100%;
  height: 55vh;
  border: 1px solid GrayText;
  background: white;
  color-scheme: light;
}

dialog.tool pre {
  white-space: pre-wrap;
}

dialog.tool .actions {
  margin-top: 12px;
}

.scanner {
  position: absolute;
  inset: 0;
  background: radial-gradient(#3a3846, #121118);
  color: white;
  color-scheme: dark;
}

.scanner form {
  position: absolute;
  z-index: 1;
  top: 12px;
  left: 12px;
}

.scanner input {
  width: 120px;
  min-height: 0;
  padding: 4px 10px;
  border: 0;
  border-radius: 999px;
  font: 11px Geist-Regular;
}
