// Writes assets/chime.wav: three rising notes of a small bell.
const { Buffer } = require('node:buffer');
const { writeFileSync } = require('node:fs');

/** Over twice the highest overtone, so nothing is lost. */
const RATE = 8000;
const SECONDS = 1.6;
const PEAK = 0.8 * 32_767;

const NOTES = [
  { hertz: 783.99, at: 0 },
  { hertz: 987.77, at: 0.16 },
  { hertz: 1174.66, at: 0.32 },
];

/** The higher an overtone, the sooner it dies away. */
const OVERTONES = [
  { times: 1, gain: 1, decay: 3.5 },
  { times: 2, gain: 0.3, decay: 6 },
  { times: 2.76, gain: 0.12, decay: 11 },
];

const sum = (values) => values.reduce((total, value) => total + value, 0);

function bell(hertz, time) {
  if (time < 0) return 0;
  const attack = Math.min(1, time / 0.004);
  const wave = ({ times, gain, decay }) =>
    gain * Math.exp(-decay * time) * Math.sin(2 * Math.PI * hertz * times * time);
  return attack * sum(OVERTONES.map(wave));
}

const samples = Array.from({ length: RATE * SECONDS }, (_, index) => {
  const time = index / RATE;
  const fade = Math.min(1, (SECONDS - time) / 0.2);
  return fade * sum(NOTES.map(({ hertz, at }) => bell(hertz, time - at)));
});

function integer(value, bytes) {
  const buffer = Buffer.alloc(bytes);
  buffer.writeIntLE(Math.round(value), 0, bytes);
  return buffer;
}

function chunk(name, parts) {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(name), integer(body.length, 4), body]);
}

// PCM, one channel, the rate, bytes a second, bytes a sample, bits a sample.
const format = [
  integer(1, 2),
  integer(1, 2),
  integer(RATE, 4),
  integer(RATE * 2, 4),
  integer(2, 2),
  integer(16, 2),
];
const loudest = Math.max(...samples.map(Math.abs));
const data = samples.map((sample) => integer((sample / loudest) * PEAK, 2));

writeFileSync(
  'assets/chime.wav',
  chunk('RIFF', [Buffer.from('WAVE'), chunk('fmt ', format), chunk('data', data)]),
);
