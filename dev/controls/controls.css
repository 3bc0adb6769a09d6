.preview {
  --background: #dfe6f2;
  --surface: #ffffff;
  --tint: #e8eef8;
  --text: #0f172a;
  --muted: #56657c;
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 32px;
  align-items: center;
  justify-content: center;
  padding: 16px;
  overflow: auto;
  background: var(--background);
  color: var(--text);
  font:
    14px/20px system-ui,
    sans-serif;
}
@media (prefers-color-scheme: dark) {
  .preview {
    --background: #060a13;
    --surface: #151f33;
    --tint: #202c44;
    --text: #f1f5f9;
    --muted: #9fb0c8;
  }
}

.preview-phone {
  position: relative;
  width: 406px;
  height: min(860px, calc(100vh - 32px));
  overflow: hidden;
  border: 8px solid #0f172a;
  border-radius: 36px;
  box-shadow: 0 24px 60px rgba(15, 23, 42, 0.3);
}
.preview-phone iframe {
  width: 100%;
  height: 100%;
}

/* A frame has no safe area, so the element from which the app measures one is given insets. */
.in-preview-frame body > div[style*='safe-area-inset'] {
  padding: 24px 0 16px !important;
}

.preview-lock {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 72px 14px 24px;
  overflow: auto;
  background: linear-gradient(#0b1740, #1e40af);
  color: white;
  text-align: center;
}
.preview-lock h2 {
  margin-bottom: 24px;
  font-size: 28px;
  font-weight: 700;
}
.preview-notification {
  padding: 12px 14px;
  border-radius: 16px;
  background: rgba(255, 255, 255, 0.92);
  color: #0f172a;
  text-align: left;
}
.preview-notification strong {
  display: block;
}

.preview-panel {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 460px;
  padding: 20px;
  border-radius: 20px;
  background: var(--surface);
}
.preview-panel h1 {
  font-size: 18px;
  font-weight: 700;
}
.preview-panel p,
.preview-panel legend {
  color: var(--muted);
}
.preview-panel a {
  text-decoration: underline;
}
.preview-panel legend {
  margin-bottom: 6px;
  font-size: 12px;
  font-weight: 600;
}
.preview-panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.preview-panel button {
  padding: 6px 12px;
  border-radius: 999px;
  background: var(--tint);
  font-weight: 600;
}
.preview-panel button[aria-pressed='true'] {
  background: #2563eb;
  color: white;
}
.preview-panel button:disabled {
  opacity: 0.5;
}
