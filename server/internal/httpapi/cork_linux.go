package httpapi

import (
	"syscall"

	"github.com/gofiber/fiber/v3"
)

type corkedSocketKey struct{}

// corkResponse sets TCP_CORK until the response is written, so that the headers share a packet
// with the file that sendfile appends to them. nginx calls this tcp_nopush.
func corkResponse(c fiber.Ctx) {
	connection, isSocket := c.RequestCtx().Conn().(syscall.Conn)
	if !isSocket {
		return
	}
	// A failure costs one packet and nothing else.
	if socket, err := connection.SyscallConn(); err == nil && setCork(socket, 1) == nil {
		// Fiber closes each local that is an io.Closer at the end of the request.
		c.Locals(corkedSocketKey{}, corkedSocket{socket})
	}
}

type corkedSocket struct {
	socket syscall.RawConn
}

// Close sends the last partial packet. It leaves the socket open.
func (corked corkedSocket) Close() error {
	return setCork(corked.socket, 0)
}

func setCork(socket syscall.RawConn, value int) error {
	var optionErr error
	err := socket.Control(func(descriptor uintptr) {
		optionErr = syscall.SetsockoptInt(int(descriptor), syscall.IPPROTO_TCP, syscall.TCP_CORK, value)
	})
	if err != nil {
		return err
	}
	return optionErr
}
