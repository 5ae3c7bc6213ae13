#panel {
  grid-area: 1 / 2;
  color: #f2f2f7;
  color-scheme: dark;
  font: 13px/18px Inter_400Regular;
}
.panel-sections {
  display: flex;
  flex-direction: column;
  gap: 8px;
  height: 100%;
  overflow-y: auto;
}
.panel-toggle {
  display: none;
}
#panel details {
  border-radius: 12px;
  background: #1c1c1e;
}
#panel summary {
  padding: 12px 14px;
  font-family: Inter_600SemiBold;
  cursor: pointer;
}
#panel details > div {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 0 14px 14px;
}
#panel :is(form, label) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  width: 100%;
}
#panel :is(p, pre) {
  width: 100%;
  color: #a9a9b0;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
#panel pre {
  font-size: 11px;
}
#panel details :is(button, input:not([type='checkbox']), select, textarea) {
  min-width: 0;
  padding: 7px 11px;
  border-radius: 8px;
  background: #3a3a3c;
}
#panel form input {
  flex: 1;
}
#panel details button:hover {
  filter: brightness(1.25);
}
#panel details button[type='submit'] {
  background: #0a68f0;
}

/* In a phone-sized window the panel opens over the phone, from the middle of the status bar. */
@media (max-width: 719px) {
  #panel {
    position: fixed;
    z-index: 10000;
    inset: 0 0 auto;
  }
  .panel-sections {
    height: 100vh;
    padding: 40px 12px 12px;
    background: #0e0e10;
  }
  .panel-toggle {
    position: absolute;
    top: 4px;
    left: calc(50% - 24px);
    display: block;
    width: 48px;
    height: 32px;
    background: radial-gradient(circle, #1a1c2b 2px, #000 3px 6px, transparent 7px);
  }
}
