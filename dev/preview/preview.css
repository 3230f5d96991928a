.preview {
  color-scheme: light dark;
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 32px;
  align-items: center;
  justify-content: center;
  overflow: auto;
  background: light-dark(#e4e0d8, #000);
  color: CanvasText;
  font:
    14px system-ui,
    sans-serif;
}

.phone {
  display: flex;
  width: 100vw;
  height: 100vh;
  overflow: hidden;
}

@media (min-width: 500px) {
  .phone {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 24px;
    box-shadow: 0 0 0 6px #444;
  }
}

aside {
  display: grid;
  gap: 12px;
  width: 260px;
}

aside fieldset {
  display: grid;
  gap: 6px;
  border: 1px solid GrayText;
  border-radius: 8px;
}

aside button {
  padding: 6px;
}

.picker {
  display: flex;
  gap: 8px;
}

.picker input {
  flex: 1;
  font-size: 18px;
}
