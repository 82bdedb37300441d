package calendar

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // Zones must resolve on hosts that have no zone database.
)

// DefaultTimeZone is the zone of an organization that names none.
const DefaultTimeZone = "America/Argentina/Buenos_Aires"

var locations sync.Map

// LoadLocation is time.LoadLocation with a cache, since every request needs its organization's zone.
func LoadLocation(name string) (*time.Location, error) {
	if cached, ok := locations.Load(name); ok {
		return cached.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", name, err)
	}
	locations.Store(name, location)
	return location, nil
}
