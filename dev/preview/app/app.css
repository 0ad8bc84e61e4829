:root {
  color-scheme: light dark;
  background: light-dark(#ffffff, #0e1118);
  color: light-dark(#111827, #f2f4f8);
  font: 15px/20px Inter-Regular;
  font-synthesis: none;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}

* {
  scrollbar-width: none;
}

/* Phones draw no focus ring around a modal's backdrop or container. */
[tabindex='-1'],
[role='dialog'],
dialog {
  outline: none;
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

input {
  text-overflow: ellipsis;
}

#app {
  display: flex;
}

#splash {
  position: fixed;
  inset: 0;
  z-index: 20000;
  display: grid;
  place-items: center;
  padding: 32px;
  background: light-dark(#ffffff, #0e1118);
  font: 20px/28px Inter-SemiBold;
  text-align: center;
}

#splash[hidden] {
  display: none;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  /* Contrasts with the app, whose own setting can override the system's appearance. */
  color: #ffffff;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  top: 0;
  left: 11%;
  display: flex;
  align-items: center;
  font-family: Inter-SemiBold;
}
.status-bar::before {
  content: '9:41';
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

dialog {
  box-sizing: border-box;
  width: 300px;
  padding: 20px 16px 16px;
  border: 0;
  border-radius: 30px;
  background: light-dark(#f5f5f7, #2c2c2e);
  color: inherit;
  overflow-wrap: anywhere;

  &::backdrop {
    background: rgb(0 0 0 / 30%);
  }
  h2 {
    margin: 0 6px 6px;
    font: 17px/22px Inter-SemiBold;
  }
  p {
    margin: 0 6px;
    white-space: pre-line;
  }
  ul {
    margin: 8px 6px 0;
    padding: 0;
    list-style: none;
  }
  li {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    padding: 6px 0;
  }
  li button {
    flex: none;
    min-width: 0;
    font-size: 15px;
  }
  footer {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin-top: 20px;
  }
  button {
    flex: 1 1 auto;
    min-width: 40%;
    min-height: 48px;
    padding: 0 16px;
    border: 0;
    border-radius: 24px;
    outline-offset: 2px;
    background: light-dark(#e4e4e8, #414144);
    color: inherit;
    font: 17px/22px Inter-Medium;
    cursor: pointer;
  }
  .destructive {
    color: light-dark(#bd0f23, #ffa19c);
  }
  &.share-sheet {
    width: calc(100% - 16px);
    max-width: none;
    margin-bottom: 8px;
    border-radius: 36px;
    padding-top: 24px;
  }
}
