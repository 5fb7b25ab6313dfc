.workbench {
  display: flex;
  height: 100%;
  align-items: center;
  justify-content: center;
  gap: min(56px, 4vw);
  padding: 0 16px;
  background: radial-gradient(circle at 40% 40%, #2c3425, #0f120d 75%);
  color: #f3eddf;
}

.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  overflow: hidden;
  border: 10px solid #050604;
  border-radius: 52px;
  box-shadow:
    0 0 0 2px #3a4331,
    0 24px 64px #000a;
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

/* The camera cut-out and the home indicator. */
.phone::before,
.phone::after {
  position: absolute;
  left: calc(50% - 60px);
  width: 120px;
  border-radius: 16px;
  content: '';
  pointer-events: none;
}

.phone::before {
  top: 10px;
  height: 30px;
  background: #050604;
}

.phone::after {
  bottom: 7px;
  height: 5px;
  background: #a5a490;
}

.controls {
  max-width: 340px;
  max-height: 100%;
  overflow-y: auto;
  font: 14px/20px Inter-Regular;
}

.controls h1 {
  margin: 0;
  font: 30px/36px Fraunces-SemiBold;
}

.controls p {
  color: #cfcab8;
}

.controls fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 20px 0 0;
  padding: 8px 0 0;
  border: 0;
}

.controls legend {
  padding: 0;
  color: #edb44c;
  font: 12px/16px Inter-SemiBold;
  letter-spacing: 0.9px;
  text-transform: uppercase;
}

.controls button {
  padding: 9px 14px;
  border: 1px solid #3a4331;
  border-radius: 20px;
  background: #21271c;
  color: inherit;
  font: 14px/20px Inter-Regular;
  cursor: pointer;
}

.controls button[aria-pressed='true'] {
  border-color: #93c476;
  background: #4c6b38;
}
