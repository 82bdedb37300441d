package cli

import (
	"fmt"

	"github.com/spf13/cobra"

	"hornero/internal/app"
	"hornero/internal/platform/postgres"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the database migrations",
		Args:  cobra.NoArgs,
		RunE: func(*cobra.Command, []string) error {
			databaseURL, err := getDatabaseURL()
			if err != nil {
				return err
			}
			return postgres.Migrate(databaseURL)
		},
	}
}

func newVerifyBalancesCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "verify-balances",
		Short: "Recompute every balance and stock level from its entries",
		Args:  cobra.NoArgs,
		RunE:  verifyBalances,
	}
}

func verifyBalances(command *cobra.Command, _ []string) error {
	databaseURL, err := getDatabaseURL()
	if err != nil {
		return err
	}
	pool, err := postgres.OpenPool(command.Context(), databaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()

	differenceCount := 0
	for _, check := range app.LedgerChecks {
		ids, err := check.ListInconsistent(command.Context(), pool)
		if err != nil {
			return fmt.Errorf("verify %s balances: %w", check.RecordName, err)
		}
		for _, id := range ids {
			fmt.Printf("%s %s: the stored balance differs from its entries\n", check.RecordName, id)
		}
		differenceCount += len(ids)
	}

	if differenceCount > 0 {
		return fmt.Errorf("%d balances differ from their entries", differenceCount)
	}
	fmt.Println("Every balance matches its entries.")
	return nil
}
