<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#0c1740" />
    <meta property="og:title" content="Join a group on Porchlight" />
    <meta property="og:description" content="Know that everyone is OK, without tracking anyone." />
    <link rel="icon" href="data:," />
    <title>Join a group on Porchlight</title>
    <style>
      :root { --background: #f0f5ff; --surface: #fff; --text: #0f172a; --muted: #56657c; --accent: #1d4ed8; --tint: #dbeafe; }
      @media (prefers-color-scheme: dark) {
        :root { --background: #0b1220; --surface: #151f33; --text: #f1f5f9; --muted: #9fb0c8; --accent: #93c5fd; --tint: #1b2f5c; }
      }
      * { box-sizing: border-box; margin: 0; }
      body { max-width: 440px; margin: 0 auto; padding: 20px; background: var(--background); color: var(--text); font: 15px/1.4 Inter, system-ui, sans-serif; }
      header { overflow: hidden; border-radius: 20px; background: linear-gradient(#0c1740, #1d3fa8); color: #fff; text-align: center; }
      header p { padding-top: 20px; font-size: 20px; font-weight: 800; }
      header svg { display: block; width: 100%; }
      section { margin-top: 12px; padding: 20px; border-radius: 16px; background: var(--surface); }
      h1 { font-size: 24px; line-height: 1.2; font-weight: 800; }
      h2 { font-size: 17px; }
      section p, ol { margin-top: 8px; color: var(--muted); }
      ol { padding-left: 20px; }
      li + li { margin-top: 4px; }
      section .code { margin-top: 16px; padding: 14px 0 14px 0.25em; border-radius: 14px; background: var(--tint); color: var(--accent); font-size: 32px; font-weight: 800; letter-spacing: 0.25em; text-align: center; -webkit-user-select: all; user-select: all; }
      a { display: block; margin-top: 12px; padding: 15px; border-radius: 16px; background: #2563eb; color: #fff; font-size: 16px; font-weight: 600; text-align: center; text-decoration: none; }
      a:active { background: #1d4ed8; }
      footer { padding: 16px 20px; color: var(--muted); font-size: 13px; text-align: center; }
    </style>
  </head>
  <body>
    <header>
      <p>Porchlight</p>
        <svg viewBox="0 0 390 250" aria-hidden="true">
        <defs>
        <radialGradient id="glow">
        <stop stop-color="#FDE68A" stop-opacity=".95"/>
        <stop offset=".3" stop-color="#FBBF24" stop-opacity=".4"/>
        <stop offset="1" stop-color="#FBBF24" stop-opacity="0"/>
        </radialGradient>
        </defs>
        <g fill="#fff" opacity=".7">
        <circle cx="48" cy="40" r="1.5"/>
        <circle cx="100" cy="14" r="1"/>
        <circle cx="320" cy="28" r="1.6"/>
        <circle cx="356" cy="80" r="1"/>
        <circle cx="272" cy="8" r="1"/>
        <circle cx="24" cy="104" r="1"/>
        </g>
        <path d="M0 190Q90 150 200 185T390 170V250H0z" fill="#1E40AF"/>
        <g fill="#172F7C">
        <rect x="42" y="128" width="40" height="76" rx="20"/>
        <rect x="60" y="190" width="4" height="36"/>
        <rect x="312" y="142" width="34" height="62" rx="17"/>
        <rect x="327" y="190" width="4" height="36"/>
        </g>
        <path d="M115 118 195 54l80 64v104H115z" fill="#14245C"/>
        <path d="M102 126 195 51l93 75" fill="none" stroke="#0C1740" stroke-width="12" stroke-linecap="round" stroke-linejoin="round"/>
        <rect x="131" y="150" width="28" height="30" rx="6" fill="#2B4BB0"/>
        <rect x="231" y="150" width="28" height="30" rx="6" fill="#2B4BB0"/>
        <path d="M175 222v-56a20 20 0 0 1 40 0v56z" fill="#3B6CF0"/>
        <circle cx="207" cy="188" r="2.4" fill="#FDE68A"/>
        <path d="M0 220H390V250H0z" fill="#0C1740"/>
        <path d="M175 220h40l26 30h-92z" fill="#FBBF24" opacity=".3"/>
        <circle cx="195" cy="122" r="78" fill="url(#glow)"/>
        <circle cx="195" cy="122" r="9" fill="#FEF3C7"/>
        <path d="M182 117a13 12 0 0 1 26 0z" fill="#0C1740"/>
        </svg>
    </header>
    <main>
      {{if .}}
      <section>
        <h1>You're invited to a group</h1>
        <p>Know that everyone is OK, without tracking anyone. Your invite code is:</p>
        <p class="code" translate="no">{{.}}</p>
        <a href="porchlight://join/{{.}}">Open in Porchlight</a>
      </section>
      <section>
        <h2>No app yet?</h2>
        <ol>
          <li>Install Porchlight on your phone. Whoever invited you can tell you where to get it.</li>
          <li>Sign in with your own email address.</li>
          <li>Tap Join and enter the code. A code lasts up to 7 days.</li>
        </ol>
      </section>
      {{else}}
      <section>
        <h1>This link is incomplete</h1>
        <p>Ask whoever invited you to send it again, or to tell you the 6-character code.</p>
      </section>
      {{end}}
    </main>
    <footer>Joining shares no location. Porchlight tells you every time that yours is shared.</footer>
  </body>
</html>
