@font-face {
  font-family: IBMPlexSansArabic-Regular;
  src: url('../assets/fonts/IBMPlexSansArabic-Regular.ttf');
}
@font-face {
  font-family: IBMPlexSansArabic-Medium;
  src: url('../assets/fonts/IBMPlexSansArabic-Medium.ttf');
}
@font-face {
  font-family: IBMPlexSansArabic-SemiBold;
  src: url('../assets/fonts/IBMPlexSansArabic-SemiBold.ttf');
}
@font-face {
  font-family: IBMPlexSansArabic-Bold;
  src: url('../assets/fonts/IBMPlexSansArabic-Bold.ttf');
}

html,
body,
#phone,
#app {
  height: 100%;
  margin: 0;
}

#phone {
  position: relative;
  overflow: clip;
}

#app {
  display: flex;
}

/* A phone draws neither scroll bars at rest nor a focus ring around an input. */
#app * {
  scrollbar-width: none;
}

#app input,
#app textarea {
  outline: none;
}

/* A phone's multiline input grows with its text. */
#app textarea {
  field-sizing: content;
}

/*
 * A phone keeps the layout of a covered screen and does not draw it. In a browser the navigators
 * use `display: none`, where a list measures its rows as empty and mounts them all, and
 * `visibility`, which restyles every descendant. These rules replace both. A stack's screen has an
 * inline `visibility`, and a tab an inline `z-index`.
 */
#app [style*='display: none'] {
  display: flex !important;
}

#app [style*='visibility'],
#app [style*='z-index'] {
  visibility: visible !important;
  contain: strict;
}

#app [style*='z-index: -1'],
#app [style*='visibility: hidden'] {
  content-visibility: hidden;
}

#splash {
  position: absolute;
  inset: 0;
  background: #10375c url('../assets/logo.svg') center / 96px no-repeat;
}

#scenarios {
  display: none;
}

@media (min-width: 760px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 48px;
    background: #dde3ec;
  }

  #phone {
    width: 390px;
    height: min(844px, 100% - 32px);
    border-radius: 32px;
    box-shadow:
      0 0 0 6px #0b1626,
      0 20px 50px #10375c55;
  }

  #scenarios {
    display: grid;
    max-height: 100%;
    overflow: auto;
    font: 13px/1.4 IBMPlexSansArabic-Regular;
  }

  #scenarios a {
    padding: 5px 12px;
    border-radius: 10px;
    color: #4a5a70;
    text-decoration: none;
  }

  #scenarios a:hover {
    background: #fff;
  }

  #scenarios b {
    display: block;
    color: #10375c;
    font: 14px IBMPlexSansArabic-SemiBold;
  }
}
