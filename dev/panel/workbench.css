.workbench {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 48px;
  background: light-dark(#e9e8ee, #1d1c22);
}

.workbench iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 10px solid #050507;
  border-radius: 54px;
  background: Canvas;
  box-shadow: 0 20px 60px rgb(0 0 0 / 30%);
}

.workbench aside {
  display: grid;
  gap: 12px;
  width: 300px;
  max-height: calc(100vh - 40px);
  overflow-y: auto;
}

.workbench h1 {
  margin: 0;
  font-size: 20px;
}

.workbench fieldset {
  display: grid;
  gap: 8px;
  min-width: 0;
  margin: 0;
  border: 1px solid light-dark(#c9c7d2, #3a3843);
  border-radius: 12px;
}

.workbench legend {
  font-weight: 600;
}

.workbench .actions {
  justify-content: flex-start;
}
