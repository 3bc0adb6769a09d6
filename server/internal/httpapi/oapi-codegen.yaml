package: httpapi
output: server.gen.go
generate:
  gin-server: true
  strict-server: true
additional-imports:
  - { package: porchlight/server/api, alias: . }
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  additional-initialisms: [SOS, PIN]
