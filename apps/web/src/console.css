:focus-visible {
  outline: 2px solid #0f766e;
  outline-offset: -1px;
}

/* An icon keeps its size beside long text, as it does on a phone. */
svg {
  flex-shrink: 0;
}
