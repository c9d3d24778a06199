/**
 * A preload module that appends a JSON line to NETWORK_LOG_PATH for each TCP connection of its
 * process. It blocks external connections after recording them, so a failing test sends nothing.
 * It is JavaScript because the release runs without a TypeScript loader.
 */
import childProcess from 'node:child_process';
import { appendFileSync } from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { Socket } from 'node:net';
import process from 'node:process';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '::1'];

function recordEvent(event) {
  appendFileSync(process.env.NETWORK_LOG_PATH, `${JSON.stringify(event)}\n`);
}

const { connect } = Socket.prototype;
Socket.prototype.connect = function recordConnection(...connectArguments) {
  // The arguments are (options), (port, host), or either of them inside an array.
  const [first, second] = connectArguments.flat();
  const { host = 'localhost', port } =
    typeof first === 'object' ? first : { port: first, host: second };
  const isLoopback = LOOPBACK_HOSTS.includes(host);
  recordEvent({ type: isLoopback ? 'loopback' : 'external', host, port: Number(port) });
  if (!isLoopback) throw new Error(`Refused a connection to host "${host}"`);
  return connect.apply(this, connectArguments);
};

// The engines' child processes inherit no variables, and would otherwise run unrecorded.
const { fork } = childProcess;
childProcess.fork = function forkWithRecorder(modulePath, moduleArguments, options) {
  const { NODE_OPTIONS, NETWORK_LOG_PATH } = process.env;
  const env = { ...options.env, NODE_OPTIONS, NETWORK_LOG_PATH };
  return fork(modulePath, moduleArguments, { ...options, env });
};
syncBuiltinESMExports();

// ONNX Runtime's telemetry uses native sockets, which Node cannot observe, so its setting is recorded.
const { dlopen } = process;
process.dlopen = function recordOnnxRuntimeLoad(...dlopenArguments) {
  const [, addonPath] = dlopenArguments;
  if (addonPath.includes('onnxruntime')) {
    recordEvent({
      type: 'onnx-runtime',
      isTelemetryDisabled: process.env.ORT_DISABLE_TELEMETRY === '1',
    });
    process.env.ORT_DISABLE_TELEMETRY = '1';
  }
  return dlopen.apply(this, dlopenArguments);
};
