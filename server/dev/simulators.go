package main

import (
	"encoding/json"
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"

	"github.com/spf13/cobra"

	"hornero/api/channelsapi"
	"hornero/internal/channels/sim/whatsappsim"
	"hornero/internal/channels/sim/wire"
	"hornero/internal/intake/intakesim"
)

const undeliverableErrorCode = 131026

// controlRequest is what dev/server/channels.ts posts to make a simulator act.
type controlRequest struct {
	Action      string
	Channel     channelsapi.Channel
	Message     wire.Inbound
	ChatID      string
	MessageID   string
	IsPermanent bool
}

// attachSimulatorControl makes `serve` take control requests on a free loopback port, whose URL it writes to
// <FILE_DIRECTORY>/simulators.url.
func attachSimulatorControl(root *cobra.Command, simulators *intakesim.Simulators) {
	serve, _, err := root.Find([]string{"serve"})
	cobra.CheckErr(err)

	serve.PreRunE = func(*cobra.Command, []string) error {
		server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
			if result, err := runControlRequest(simulators, request); err != nil {
				http.Error(writer, err.Error(), http.StatusUnprocessableEntity)
			} else {
				wire.WriteJSON(writer, http.StatusOK, result)
			}
		}))
		directory := filepath.Clean(os.Getenv("FILE_DIRECTORY"))
		if err := os.MkdirAll(directory, 0o700); err != nil {
			return err
		}
		return os.WriteFile(filepath.Join(directory, "simulators.url"), []byte(server.URL), 0o600)
	}
}

func runControlRequest(simulators *intakesim.Simulators, httpRequest *http.Request) (any, error) {
	var request controlRequest
	if err := json.NewDecoder(httpRequest.Body).Decode(&request); err != nil {
		return nil, err
	}
	account := simulators.GetAccount(request.Channel)
	messenger, isMessenger := account.(intakesim.Messenger)
	number, isWhatsApp := account.(*whatsappsim.Number)

	switch {
	case request.Action == "deliverMessage":
		return nil, account.DeliverMessage(request.Message)
	case request.Action == "listMessages" && isMessenger:
		return messenger.ListMessages(request.ChatID), nil
	case request.Action == "failNextSend" && isMessenger:
		messenger.FailNextSend(request.IsPermanent)
		return nil, nil
	case request.Action == "reportFailure" && isWhatsApp:
		return nil, number.ReportFailure(request.MessageID, undeliverableErrorCode)
	default:
		return nil, fmt.Errorf("channel of kind %s has no action %q", request.Channel.Kind, request.Action)
	}
}
