package app

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"

	"hornero/internal/platform/apperror"
	"hornero/internal/platform/postgres"
)

// writeError is the one place where an error becomes a response.
func writeError(c *gin.Context, err error) {
	appError, ok := errors.AsType[*apperror.Error](err)
	switch {
	case ok:
	case postgres.IsDataException(err):
		appError = apperror.Invalid("value_out_of_range", "a value is too large or has a character that cannot be stored")
	default:
		if c.Request.Context().Err() == nil {
			slog.Error("request failed", "method", c.Request.Method, "route", c.FullPath(), "error", err)
		}
		appError = apperror.New(http.StatusInternalServerError, "internal_error", "internal server error")
	}

	if c.Writer.Written() {
		// Breaking the connection keeps the client from taking a truncated download for a whole one.
		panic(http.ErrAbortHandler)
	}
	c.AbortWithStatusJSON(appError.Status, appError.Body)
}

func writeBindingError(c *gin.Context, err error) {
	writeError(c, apperror.Invalid("validation_failed", "decode request body: %v", err))
}

func recoverPanic(c *gin.Context) {
	defer func() {
		if recovered := recover(); recovered != nil {
			writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	c.Next()
}

// logRequest logs the route's template, because paths and queries can hold tokens.
func logRequest(c *gin.Context) {
	start := time.Now()
	c.Next()
	slog.LogAttrs(c.Request.Context(), slog.LevelInfo, "request",
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("duration_us", time.Since(start).Microseconds()),
	)
}
