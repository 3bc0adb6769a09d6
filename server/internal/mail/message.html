<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{{.Subject}}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #0b1220 !important; }
        .card { background: #151f33 !important; color: #f1f5f9 !important; }
        .code { background: #1b2f5c !important; color: #93c5fd !important; }
        .muted { color: #9fb0c8 !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; background: #f0f5ff">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
      <tr>
        <td align="center" style="padding: 32px 16px; font-family: Inter, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px; text-align: left">
            <tr>
              <td bgcolor="{{if .IsUrgent}}#dc2626{{else}}#14275c{{end}}" style="padding: 20px 28px; border-radius: 20px 20px 0 0; color: #ffffff; font-size: 18px; font-weight: 800">
                <span aria-hidden="true" style="color: #fbbf24">&#9679;</span>&nbsp; Porchlight{{if .IsUrgent}} SOS{{end}}
              </td>
            </tr>
            <tr>
              <td class="card" style="padding: 28px; border-radius: 0 0 20px 20px; background: #ffffff; color: #0f172a; word-break: break-word">
                <h1 style="margin: 0; font-size: 24px; line-height: 30px; font-weight: 800">{{.Heading}}</h1>
                {{range .Paragraphs}}
                <p style="margin: 12px 0 0; font-size: 16px; line-height: 24px">{{.}}</p>
                {{end}}
                {{with .Code}}
                <p class="code" style="margin: 24px 0 0; padding: 18px 0; border-radius: 14px; background: #dbeafe; color: #1d4ed8; font-size: 34px; font-weight: 800; letter-spacing: 8px; text-align: center">{{.}}</p>
                {{end}}
              </td>
            </tr>
            {{with .Footnote}}
            <tr>
              <td class="muted" style="padding: 20px 28px 0; color: #56657c; font-size: 13px; line-height: 18px">{{.}}</td>
            </tr>
            {{end}}
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
