version: '2'
run:
  allow-parallel-runners: true
linters:
  default: standard
  enable: [bodyclose, errorlint, lll, misspell, nilerr, unconvert, unparam, usestdlibvars]
  settings:
    errcheck:
      exclude-functions:
        - (*github.com/yalue/onnxruntime_go.SessionOptions).Destroy
        - (*github.com/yalue/onnxruntime_go.RunOptions).Destroy
        - (*github.com/yalue/onnxruntime_go.Tensor[float32]).Destroy
        - (github.com/yalue/onnxruntime_go.Value).Destroy
    lll: {line-length: 125}
    misspell: {mode: restricted}
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports, golines]
  settings:
    golines: {max-len: 125, tab-len: 1, reformat-tags: false}
    goimports: {local-prefixes: [hornero]}
