package app

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"hornero/api/auditapi"
	"hornero/api/authapi"
	"hornero/api/catalogapi"
	"hornero/api/channelsapi"
	"hornero/api/dashboardapi"
	"hornero/api/documentsapi"
	"hornero/api/expensesapi"
	"hornero/api/filesapi"
	"hornero/api/hrapi"
	"hornero/api/invoicesapi"
	"hornero/api/notificationsapi"
	"hornero/api/organizationsapi"
	"hornero/api/partiesapi"
	"hornero/api/payablesapi"
	"hornero/api/paystubsapi"
	"hornero/api/productionapi"
	"hornero/api/receiptsapi"
	"hornero/api/reportsapi"
	"hornero/api/salesapi"
	"hornero/api/spreadsheetsapi"
	"hornero/api/systemapi"
	"hornero/api/taxesapi"
	"hornero/api/treasuryapi"
	"hornero/internal/platform/apperror"
)

// Each generated package declares its own StrictGinServerOptions. This unnamed struct is assignable to all of them.
var strictOptions = struct {
	RequestErrorHandlerFunc  func(*gin.Context, error)
	HandlerErrorFunc         func(*gin.Context, error)
	ResponseErrorHandlerFunc func(*gin.Context, error)
}{writeBindingError, writeError, writeError}

func init() {
	gin.SetMode(gin.ReleaseMode)
	// Requests are validated against the OpenAPI file, not against struct tags.
	gin.DisableBindValidation()
}

func newRouter(app *App) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}

	engine := gin.New()
	engine.ContextWithFallback = true
	if err := engine.SetTrustedProxies(app.config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	engine.Use(logRequest, recoverPanic)
	engine.NoRoute(func(c *gin.Context) {
		writeError(c, apperror.New(http.StatusNotFound, "not_found", "no route matches the method and path"))
	})

	guard := &requestGuard{operations: operations, auth: app.Modules.Auth, publicURL: app.config.PublicURL}
	registerRoutes(engine.Group("", guard.checkRequest), app)
	return engine, nil
}

func registerRoutes(router gin.IRouter, app *App) {
	m := app.Modules
	auditapi.RegisterHandlers(router, auditapi.NewStrictHandlerWithOptions(m.Audit, nil, strictOptions))
	authapi.RegisterHandlers(router, authapi.NewStrictHandlerWithOptions(m.Auth, nil, strictOptions))
	channelsapi.RegisterHandlers(router, channelsapi.NewStrictHandlerWithOptions(m.Intake, nil, strictOptions))
	dashboardapi.RegisterHandlers(router, dashboardapi.NewStrictHandlerWithOptions(m.Dashboard, nil, strictOptions))
	documentsapi.RegisterHandlers(router, documentsapi.NewStrictHandlerWithOptions(m.Documents, nil, strictOptions))
	filesapi.RegisterHandlers(router, filesapi.NewStrictHandlerWithOptions(m.Files, nil, strictOptions))
	systemapi.RegisterHandlers(router, systemapi.NewStrictHandlerWithOptions(systemService{app.Pool}, nil, strictOptions))
	invoicesapi.RegisterHandlers(router, invoicesapi.NewStrictHandlerWithOptions(m.Invoices, nil, strictOptions))
	notificationsapi.RegisterHandlers(router,
		notificationsapi.NewStrictHandlerWithOptions(m.Notifications, nil, strictOptions))
	organizationsapi.RegisterHandlers(router,
		organizationsapi.NewStrictHandlerWithOptions(m.Organizations, nil, strictOptions))
	partiesapi.RegisterHandlers(router, partiesapi.NewStrictHandlerWithOptions(m.Parties, nil, strictOptions))
	treasuryapi.RegisterHandlers(router, treasuryapi.NewStrictHandlerWithOptions(m.Treasury, nil, strictOptions))
	expensesapi.RegisterHandlers(router, expensesapi.NewStrictHandlerWithOptions(m.Expenses, nil, strictOptions))
	payablesapi.RegisterHandlers(router, payablesapi.NewStrictHandlerWithOptions(m.Payables, nil, strictOptions))
	catalogapi.RegisterHandlers(router, catalogapi.NewStrictHandlerWithOptions(m.Catalog, nil, strictOptions))
	productionapi.RegisterHandlers(router, productionapi.NewStrictHandlerWithOptions(m.Production, nil, strictOptions))
	receiptsapi.RegisterHandlers(router, receiptsapi.NewStrictHandlerWithOptions(m.Receipts, nil, strictOptions))
	salesapi.RegisterHandlers(router, salesapi.NewStrictHandlerWithOptions(m.Sales, nil, strictOptions))
	hrapi.RegisterHandlers(router, hrapi.NewStrictHandlerWithOptions(m.HR, nil, strictOptions))
	paystubsapi.RegisterHandlers(router, paystubsapi.NewStrictHandlerWithOptions(m.PayStubs, nil, strictOptions))
	spreadsheetsapi.RegisterHandlers(router, spreadsheetsapi.NewStrictHandlerWithOptions(m.Spreadsheets, nil, strictOptions))
	taxesapi.RegisterHandlers(router, taxesapi.NewStrictHandlerWithOptions(m.Taxes, nil, strictOptions))
	reportsapi.RegisterHandlers(router, reportsapi.NewStrictHandlerWithOptions(m.Reports, nil, strictOptions))
}
