/**
 * Renders each assets/sources/scores/<id>.abc to assets/audio/<id>.m4a (AAC, 96 kbit/s, -18 LUFS)
 * and prints the duration, loudness and true peak of each output.
 *
 * Command: npm run assets:audio
 *
 * Requires abc2midi, fluidsynth, ffmpeg and the FluidR3 General MIDI sound font (Debian packages:
 * abcmidi, fluidsynth, ffmpeg, fluid-soundfont-gm). SOUND_FONT_PATH overrides the sound font path.
 *
 * The output is trimmed to the last bar line so that it loops in time. A score must therefore have
 * one meter, one tempo, no repeat signs, and melody lines that start with [V:melody].
 */
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const SCORE_DIRECTORY = path.join(__dirname, '../assets/sources/scores');
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/audio');
const SOUND_FONT_PATH = process.env.SOUND_FONT_PATH ?? '/usr/share/sounds/sf2/FluidR3_GM.sf2';
const TARGET_LOUDNESS_LUFS = -18;
const MAX_TRUE_PEAK_DBTP = -1;
const FADE_OUT_SECONDS = 0.25;

/** Returns the command's stdout followed by its stderr. Throws if the command fails. */
function runCommand(command: string, args: string[]): string {
  const { error, status, stdout, stderr } = spawnSync(command, args, { encoding: 'utf8' });
  if (error) throw new Error(`Cannot run ${command}: ${error.message}`);
  if (status !== 0) throw new Error(`${command} exited with status ${status}:\n${stdout}${stderr}`);
  return stdout + stderr;
}

/** Returns the first capture group of `pattern` in `text` as a number. */
function parseNumber(text: string, pattern: RegExp): number {
  const value = Number(pattern.exec(text)?.[1]);
  if (!Number.isFinite(value)) throw new Error(`No number matches ${pattern} in:\n${text}`);
  return value;
}

/** Returns the score's duration in seconds, from its meter, tempo and melody bar count. */
function calculateDuration(score: string): number {
  const barLength = parseNumber(score, /^M:(\d+)/m) / parseNumber(score, /^M:\d+\/(\d+)/m);
  const beatLength = parseNumber(score, /^Q:(\d+)/m) / parseNumber(score, /^Q:\d+\/(\d+)/m);
  const beatsPerMinute = parseNumber(score, /^Q:.*=(\d+)/m);
  const melodyLines = score.split('\n').filter((line) => line.startsWith('[V:melody]'));
  const barCount = melodyLines.join('').match(/\|+/g)?.length;
  if (!barCount) throw new Error(`No [V:melody] bars in:\n${score}`);
  return (barCount * (barLength / beatLength) * 60) / beatsPerMinute;
}

function measureAudio(audioPath: string): { loudness: number; truePeak: number } {
  const filter = 'ebur128=peak=true:framelog=verbose';
  const log = runCommand('ffmpeg', ['-i', audioPath, '-af', filter, '-f', 'null', '-']);
  return {
    loudness: parseNumber(log, /Integrated loudness:\s+I:\s+(\S+)/),
    truePeak: parseNumber(log, /True peak:\s+Peak:\s+(\S+)/),
  };
}

function renderScore(id: string, temporaryDirectory: string): void {
  const scorePath = path.join(SCORE_DIRECTORY, `${id}.abc`);
  const midiPath = path.join(temporaryDirectory, `${id}.mid`);
  const wavePath = path.join(temporaryDirectory, `${id}.wav`);
  const trimmedPath = path.join(temporaryDirectory, `${id}.trimmed.wav`);
  const outputPath = path.join(OUTPUT_DIRECTORY, `${id}.m4a`);
  const duration = calculateDuration(readFileSync(scorePath, 'utf8'));

  // abc2midi exits with status 0 for a malformed score, so its log is checked.
  const midiLog = runCommand('abc2midi', [scorePath, '-o', midiPath]);
  if (/^(Warning|Error)/m.test(midiLog)) throw new Error(`Invalid score ${id}.abc:\n${midiLog}`);

  runCommand('fluidsynth', [
    ...['-ni', '-r', '44100', '-O', 'float', '-o', 'synth.chorus.active=0'],
    ...['-o', 'synth.reverb.room-size=0.5', '-o', 'synth.reverb.damp=0.4'],
    ...['-F', wavePath, SOUND_FONT_PATH, midiPath],
  ]);

  const fadeStart = duration - FADE_OUT_SECONDS;
  const trimFilter = `atrim=end=${duration},afade=t=out:st=${fadeStart}:d=${FADE_OUT_SECONDS}`;
  runCommand('ffmpeg', ['-i', wavePath, '-af', trimFilter, '-c:a', 'pcm_f32le', trimmedPath]);

  // A constant gain preserves the score's dynamics, which the loudnorm filter can compress.
  const gain = TARGET_LOUDNESS_LUFS - measureAudio(trimmedPath).loudness;
  runCommand('ffmpeg', [
    ...['-y', '-i', trimmedPath, '-af', `volume=${gain}dB`, '-c:a', 'aac', '-b:a', '96k'],
    ...['-map_metadata', '-1', '-bitexact', '-movflags', '+faststart', outputPath],
  ]);

  const { loudness, truePeak } = measureAudio(outputPath);
  console.log(
    `${id}.m4a: ${duration.toFixed(2)} s, ${loudness.toFixed(1)} LUFS, ${truePeak.toFixed(1)} dBTP`,
  );
  if (truePeak > MAX_TRUE_PEAK_DBTP) {
    throw new Error(`True peak of ${id}.m4a exceeds ${MAX_TRUE_PEAK_DBTP} dBTP`);
  }
}

function renderAllScores(): void {
  if (!existsSync(SOUND_FONT_PATH)) {
    throw new Error(`No sound font at ${SOUND_FONT_PATH}; set SOUND_FONT_PATH to FluidR3_GM.sf2`);
  }
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'render-audio-'));
  try {
    const scoreFileNames = readdirSync(SCORE_DIRECTORY).filter((name) => name.endsWith('.abc'));
    for (const fileName of scoreFileNames.sort()) {
      renderScore(path.basename(fileName, '.abc'), temporaryDirectory);
    }
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

renderAllScores();
