version: '2'
linters:
  default: standard
  enable: [bodyclose, errorlint, lll, misspell, nilerr, unconvert, unparam, usestdlibvars]
  settings:
    lll: {line-length: 125}
    misspell: {mode: restricted}
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports: {local-prefixes: [hornero]}
