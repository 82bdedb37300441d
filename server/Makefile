TOOL := go tool -modfile=tools/go.mod
API_SOURCES := $(sort $(wildcard api/modules/*.yaml))
API_MODULES := $(basename $(notdir $(API_SOURCES)))

.PHONY: deps build test lint format generate generate-api generate-sql

# The Go modules, and the OCR runtime and weights that ocr/package-lock.json pins.
deps: ocr/node_modules/.package-lock.json
	@go mod download

ocr/node_modules/.package-lock.json: ocr/package-lock.json
	cd ocr && npm ci --no-audit --no-fund

# nomsgpack leaves out a large codec that Gin links by default.
build: deps
	go build -tags nomsgpack -o bin/hornero ./cmd/hornero

test: deps
	go test -p 4 ./...

lint: deps
	$(TOOL) golangci-lint run

format: deps
	$(TOOL) golangci-lint fmt

generate: generate-api generate-sql

# Redocly comes from the app's packages: run `npm ci` in the repository root first.
generate-api: deps
	@generator=$$($(TOOL) -n oapi-codegen) && for module in $(API_MODULES); do \
		mkdir -p api/$${module}api && \
		$$generator -config api/oapi-codegen.yaml -package $${module}api \
			-o api/$${module}api/api.gen.go api/modules/$$module.yaml || exit 1; \
	done
	@REDOCLY_TELEMETRY=off REDOCLY_SUPPRESS_UPDATE_NOTICE=true ../node_modules/.bin/redocly join \
		api/modules/common.yaml $(filter-out %/common.yaml,$(API_SOURCES)) --without-x-tag-groups -o api/openapi.yaml

generate-sql: deps
	$(TOOL) sqlc generate
