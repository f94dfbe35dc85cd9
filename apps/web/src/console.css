:focus-visible {
  outline: 2px solid #0f766e;
  outline-offset: -1px;
}

/* An icon keeps its size beside long text, as it does on a phone. */
svg {
  flex-shrink: 0;
}

/* Until the script has arrived. */
body {
  margin: 0;
}

#root:empty {
  align-items: center;
  justify-content: center;
  background: linear-gradient(#e6fffb, #f6fffe 35%);
}

#root:empty::before {
  content: 'Drumbun';
  color: #0f766e;
  font:
    600 26px system-ui,
    sans-serif;
}
