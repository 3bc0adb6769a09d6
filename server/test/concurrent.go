package test

import "sync"

// SendConcurrently calls send from requestCount goroutines at once, and counts the responses by status.
func SendConcurrently(requestCount int, send func(index int) *Response) map[int]int {
	statuses := make([]int, requestCount)
	var requests sync.WaitGroup
	for index := range requestCount {
		requests.Go(func() { statuses[index] = send(index).Status })
	}
	requests.Wait()

	countsByStatus := make(map[int]int)
	for _, status := range statuses {
		countsByStatus[status]++
	}
	return countsByStatus
}
