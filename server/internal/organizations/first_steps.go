package organizations

import (
	"context"
	"fmt"

	"hornero/api/commonapi"
	api "hornero/api/organizationsapi"
	"hornero/internal/access"
	"hornero/internal/command"
	"hornero/internal/organizations/db"
)

// GetFirstSteps handles GET /first-steps.
func (s *Service) GetFirstSteps(
	ctx context.Context, _ api.GetFirstStepsRequestObject,
) (api.GetFirstStepsResponseObject, error) {
	row, err := db.New(s.runner.Pool).GetFirstSteps(ctx, access.GetScope(ctx).OrgID)
	if err != nil {
		return nil, fmt.Errorf("load first steps: %w", err)
	}
	response := api.GetFirstSteps200JSONResponse{IsDismissed: row.FirstStepsDismissed, Completed: []api.FirstStep{}}
	for _, step := range row.Completed {
		response.Completed = append(response.Completed, api.FirstStep(step))
	}
	return response, nil
}

// DismissFirstSteps handles POST /first-steps/dismiss.
func (s *Service) DismissFirstSteps(
	ctx context.Context, _ api.DismissFirstStepsRequestObject,
) (api.DismissFirstStepsResponseObject, error) {
	return api.DismissFirstSteps204Response{}, command.Execute(ctx, s.runner, func(tx *command.Tx) error {
		name, err := db.New(tx).DismissFirstSteps(ctx, tx.Scope.OrgID)
		if err != nil {
			return fmt.Errorf("dismiss first steps: %w", err)
		}
		tx.RecordChange(command.Change{
			Entity: commonapi.EntityOrganization, Verb: commonapi.VerbUpdate, EntityID: tx.Scope.OrgID,
			Label: name, After: map[string]bool{"first_steps_dismissed": true},
		})
		return nil
	})
}
