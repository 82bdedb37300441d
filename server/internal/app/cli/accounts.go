package cli

import (
	"encoding/json"
	"fmt"

	"github.com/go-playground/validator/v10"
	"github.com/spf13/cobra"

	"hornero/internal/app"
	"hornero/internal/fiscal"
	"hornero/internal/organizations"
	"hornero/internal/platform/calendar"
)

func newCreateOrganizationCommand(options app.Options) *cobra.Command {
	var creation organizations.OrganizationCreation
	command := &cobra.Command{
		Use:   "create-organization",
		Short: "Create an organization, its first company and its administrator",
		Args:  cobra.NoArgs,
	}
	flags := command.Flags()
	flags.StringVar(&creation.Name, "name", "", "name of the organization")
	flags.StringVar(&creation.CompanyName, "company-name", "", "legal name of the first company")
	flags.StringVar(&creation.TaxID, "tax-id", "", "CUIT of the first company")
	flags.StringVar(&creation.AdminEmail, "admin-email", "", "email of the administrator")
	flags.StringVar(&creation.AdminName, "admin-name", "", "full name of the administrator")
	flags.StringVar(&creation.TimeZone, "time-zone", calendar.DefaultTimeZone, "IANA time zone of business dates")

	command.RunE = func(command *cobra.Command, _ []string) error {
		creation.TaxID = fiscal.KeepDigits(creation.TaxID)
		if err := validateCreation(creation); err != nil {
			return err
		}
		server, err := openApp(command.Context(), options)
		if err != nil {
			return err
		}
		defer server.Close()

		created, err := server.Modules.Organizations.CreateOrganization(command.Context(), creation)
		if err != nil {
			return err
		}
		return json.NewEncoder(command.OutOrStdout()).Encode(created)
	}
	return command
}

func newResetPasswordCommand(options app.Options) *cobra.Command {
	command := &cobra.Command{
		Use:   "reset-password",
		Short: "Print a single-use code with which an account's owner chooses a new password",
		Args:  cobra.NoArgs,
	}
	email := command.Flags().String("email", "", "email of the account")

	command.RunE = func(command *cobra.Command, _ []string) error {
		if validator.New().Var(*email, "email") != nil {
			return fmt.Errorf("--email is %q, expected an email address", *email)
		}
		server, err := openApp(command.Context(), options)
		if err != nil {
			return err
		}
		defer server.Close()

		code, err := server.Modules.Auth.IssueOperatorResetCode(command.Context(), *email)
		if err != nil {
			return err
		}
		return json.NewEncoder(command.OutOrStdout()).Encode(map[string]string{"reset_code": code})
	}
	return command
}

func validateCreation(creation organizations.OrganizationCreation) error {
	const nameRule, nameDescription = "required,max=200", "1 to 200 characters"
	validate := validator.New()
	for _, flag := range []struct{ name, value, rule, description string }{
		{"name", creation.Name, nameRule, nameDescription},
		{"company-name", creation.CompanyName, nameRule, nameDescription},
		{"admin-name", creation.AdminName, nameRule, nameDescription},
		{"admin-email", creation.AdminEmail, "email", "an email address"},
		{"time-zone", creation.TimeZone, "timezone", "an IANA time zone"},
	} {
		if validate.Var(flag.value, flag.rule) != nil {
			return fmt.Errorf("--%s is %q, expected %s", flag.name, flag.value, flag.description)
		}
	}
	if err := fiscal.ValidateTaxID(creation.TaxID); err != nil {
		return fmt.Errorf("--tax-id: %w", err)
	}
	return nil
}
