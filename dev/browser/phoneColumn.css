.desk,
.phone {
  display: flex;
  flex: 1;
  min-width: 0;
}

/* On a phone a tap on text leaves no caret, which would need a new place once it is covered. */
.phone {
  user-select: none;
}

/* A phone breaks a long link by itself. */
[role='dialog'] [dir] {
  overflow-wrap: anywhere;
}

.panel {
  display: none;
}

@media (min-width: 760px) {
  .desk {
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #0b0815;
  }

  /* Balances the panel, so that the phone stands in the middle, where dialogs open. */
  .desk::before {
    content: '';
    flex: 0 1 250px;
  }

  .phone {
    flex: 0 0 390px;
    height: min(844px, 100% - 32px);
    overflow: hidden;
    border: 1px solid #352b52;
    border-radius: 32px;
  }

  .phone * {
    scrollbar-width: none;
  }

  .panel {
    display: block;
    flex: 0 0 250px;
    color: #b9afd6;
    font:
      14px/1.4 Nunito_500Medium,
      sans-serif;
  }

  .panel :is(h2, h3) {
    margin: 20px 0 8px;
    color: #f7f2ff;
    font-family: Fredoka_600SemiBold, sans-serif;
    font-weight: normal;
  }

  .panel p {
    min-height: 20px;
  }

  .panel button {
    margin: 0 6px 6px 0;
    padding: 8px 14px;
    border: 1px solid #352b52;
    border-radius: 999px;
    background: #211a36;
    color: #f7f2ff;
    font: inherit;
    text-transform: capitalize;
    cursor: pointer;
  }

  .panel button[aria-pressed='true'] {
    background: #ff8a24;
    color: #1e1000;
  }
}
