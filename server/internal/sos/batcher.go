package sos

import (
	"context"
	"slices"
	"sync"
	"time"
)

const (
	maxBatchSize = 256
	flushTimeout = 10 * time.Second
)

// batcher implements group commit: it runs one flush at a time, for the requests that arrived
// during the previous one. It has no timer, so a lone request is flushed at once, and its goroutine
// exits when no request is waiting.
type batcher[Request, Result any] struct {
	// flush returns one result for each request, in order.
	flush func(ctx context.Context, requests []Request) ([]Result, error)

	mutex sync.Mutex
	// pending holds the batches that have not started. Only the last has room.
	pending    []*batch[Request, Result]
	isFlushing bool
}

type batch[Request, Result any] struct {
	requests []Request
	// results and err are set when done is closed.
	results []Result
	err     error
	done    chan struct{}
}

func newBatcher[Request, Result any](flush func(context.Context, []Request) ([]Result, error)) *batcher[Request, Result] {
	return &batcher[Request, Result]{flush: flush}
}

// submit returns the result of request once its batch is flushed. If ctx ends first, the request
// may still be flushed.
func (b *batcher[Request, Result]) submit(ctx context.Context, request Request) (result Result, err error) {
	assigned, index := b.enqueue(request)
	select {
	case <-assigned.done:
	case <-ctx.Done():
		return result, ctx.Err()
	}
	if assigned.err != nil {
		return result, assigned.err
	}
	return assigned.results[index], nil
}

func (b *batcher[Request, Result]) enqueue(request Request) (assigned *batch[Request, Result], index int) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if len(b.pending) == 0 || len(b.pending[len(b.pending)-1].requests) == maxBatchSize {
		b.pending = append(b.pending, &batch[Request, Result]{done: make(chan struct{})})
	}
	assigned = b.pending[len(b.pending)-1]
	assigned.requests = append(assigned.requests, request)
	if !b.isFlushing {
		b.isFlushing = true
		go b.flushPending()
	}
	return assigned, len(assigned.requests) - 1
}

func (b *batcher[Request, Result]) flushPending() {
	for next := b.takeBatch(); next != nil; next = b.takeBatch() {
		// A batch serves many requests, so none of their contexts may cancel it.
		ctx, cancel := context.WithTimeout(context.Background(), flushTimeout)
		next.results, next.err = b.flush(ctx, next.requests)
		cancel()
		close(next.done)
	}
}

// takeBatch returns the oldest pending batch, or nil if the calling goroutine must exit.
func (b *batcher[Request, Result]) takeBatch() *batch[Request, Result] {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	if len(b.pending) == 0 {
		b.isFlushing = false
		return nil
	}
	oldest := b.pending[0]
	b.pending = slices.Delete(b.pending, 0, 1)
	return oldest
}
