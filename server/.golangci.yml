version: '2'
run:
  build-tags: [fault]
linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, gosec, noctx, revive, unconvert]
  exclusions:
    presets: [std-error-handling]
    rules:
      # Tests use seeded random numbers, fixed secrets and the programs that they build.
      - path: '(_test\.go|^test/)'
        linters: [gosec]
  settings:
    depguard:
      rules:
        rule-packages-are-independent:
          files:
            - '**/internal/{activity,auth,checkin,device,group,nudge,retention,sos,user}/**'
            - '!$test'
          deny:
            - {
                pkg: porchlight/server/internal/activity,
                desc: &share share code through model or query,
              }
            - { pkg: porchlight/server/internal/auth, desc: *share }
            - { pkg: porchlight/server/internal/checkin, desc: *share }
            - { pkg: porchlight/server/internal/device, desc: *share }
            - { pkg: porchlight/server/internal/group, desc: *share }
            - { pkg: porchlight/server/internal/nudge, desc: *share }
            - { pkg: porchlight/server/internal/retention, desc: *share }
            - { pkg: porchlight/server/internal/sos, desc: *share }
            - { pkg: porchlight/server/internal/user, desc: *share }
        gin-stays-in-httpapi:
          files: ['$all', '!**/internal/httpapi/**']
          deny:
            - { pkg: github.com/gin-gonic/gin, desc: only httpapi knows Gin }
        no-test-code-in-production:
          files: ['**/internal/**', '**/cmd/porchlight/**', '!$test']
          deny:
            - { pkg: porchlight/server/test, desc: the server has no test mode }
formatters:
  enable: [gofmt]
