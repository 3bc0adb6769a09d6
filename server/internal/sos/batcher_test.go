package sos

import (
	"context"
	"errors"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestRequestsThatArriveDuringAFlushShareTheNextOnes(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		var batchSizes []int
		released := make(chan struct{})
		echoBatcher := newBatcher(func(_ context.Context, requests []int) ([]int, error) {
			<-released
			batchSizes = append(batchSizes, len(requests))
			return requests, nil
		})
		for request := range 1 + maxBatchSize + 2 {
			go func() {
				result, err := echoBatcher.submit(t.Context(), request)
				assert.NoError(t, err)
				assert.Equal(t, request, result)
			}()
			synctest.Wait()
		}

		close(released)

		synctest.Wait()
		require.Equal(t, []int{1, maxBatchSize, 2}, batchSizes)
	})
}

func TestFailedFlushDoesNotAffectTheNext(t *testing.T) {
	errFlush := errors.New("flush failed")
	errorBatcher := newBatcher(func(_ context.Context, requests []error) ([]bool, error) { return []bool{true}, requests[0] })

	_, firstErr := errorBatcher.submit(t.Context(), errFlush)
	_, secondErr := errorBatcher.submit(t.Context(), nil)

	require.ErrorIs(t, firstErr, errFlush)
	require.NoError(t, secondErr)
}

func TestHangingFlushTimesOut(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hangingBatcher := newBatcher(func(ctx context.Context, _ []int) ([]int, error) {
			<-ctx.Done()
			return nil, ctx.Err()
		})

		_, err := hangingBatcher.submit(t.Context(), 0)

		require.ErrorIs(t, err, context.DeadlineExceeded)
	})
}
