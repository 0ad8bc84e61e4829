:root {
  color-scheme: light dark;
  background: light-dark(#e6e9f0, #1c202b);
  color: light-dark(#111827, #f2f4f8);
  font: 13px/18px Inter-Regular;
  font-synthesis: none;
}

body {
  margin: 0;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 24px 48px;
  box-sizing: border-box;
  min-height: 100vh;
  padding: 16px;
}

.phone {
  flex: none;
  /* A short window shortens the phone, so that its bottom controls stay in view. */
  max-height: max(568px, 100vh - 52px);
  overflow: hidden;
  border: 10px solid #0b0d12;
  border-radius: 56px;
  background: #0b0d12;
  box-shadow:
    0 0 0 2px #4b5263,
    0 24px 60px rgb(15 23 42 / 30%);

  &.compact {
    border-radius: 24px;
  }
}

iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

aside {
  box-sizing: border-box;
  width: 360px;
  max-height: calc(100vh - 32px);
  padding: 20px;
  overflow-y: auto;
  border-radius: 18px;
  background: light-dark(#ffffff, #0e1118);
}

h1 {
  margin: 0;
  font: 17px/22px Inter-SemiBold;
}

h2,
p {
  color: light-dark(#555e74, #a9b1c4);
}

h2 {
  margin: 16px 0 4px;
  font: 13px/18px Inter-SemiBold;
}

p {
  margin: 4px 0 12px;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 2px 0;
}

label span::first-letter {
  text-transform: uppercase;
}

select,
button {
  padding: 0 8px;
  border: 0;
  border-radius: 8px;
  background: light-dark(#eef1f4, #202533);
  color: inherit;
  font: 13px/18px Inter-Medium;
  cursor: pointer;
}

select {
  width: 156px;
  height: 26px;
}

button {
  height: 32px;
}

button,
.changed {
  background: light-dark(#dae2ff, #232c55);
  color: light-dark(#304ddf, #a3b4ff);
}

.actions {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}
