@font-face {
  font-family: Pretendard-Regular;
  src: url('../../src/assets/fonts/Pretendard-Regular.otf');
}
@font-face {
  font-family: Pretendard-Medium;
  src: url('../../src/assets/fonts/Pretendard-Medium.otf');
}
@font-face {
  font-family: Pretendard-SemiBold;
  src: url('../../src/assets/fonts/Pretendard-SemiBold.otf');
}
@font-face {
  font-family: Pretendard-Bold;
  src: url('../../src/assets/fonts/Pretendard-Bold.otf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}
input:focus,
textarea:focus,
[role='dialog'] :focus:not(:focus-visible) {
  outline: none;
}

/* As on a phone, a drawing neither shrinks nor inherits the layout's direction. */
svg {
  flex-shrink: 0;
  direction: ltr;
}
/* React Native swaps these alignments in a right-to-left layout. */
html[dir='rtl']
  :is(.text-left, input, textarea):not([style*='direction: ltr'] *) {
  text-align: right;
}
html[dir='rtl'] .text-right {
  text-align: left;
}

#root.desk {
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: #dde2e6;
  font:
    14px Pretendard-Regular,
    sans-serif;
}
.desk iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 8px solid #14181d;
  border-radius: 32px;
  background: #fff;
}
.desk iframe.landscape {
  width: 844px;
  height: 390px;
}
#panel {
  width: 260px;
  max-height: 96vh;
  overflow-y: auto;
}
#panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 0 0 12px;
  border: 1px solid #b9c1ca;
  border-radius: 8px;
}
#panel legend {
  font-family: Pretendard-SemiBold;
}
#panel label {
  width: 100%;
}
