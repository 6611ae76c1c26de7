package app.aftertake.mediaengine;

import java.util.Arrays;
import java.util.function.DoublePredicate;

/** Calls MediaCore for jniBinding.test.ts and prints the result. Argument: a scenario name. */
final class JniDriver {
  private static final DoublePredicate CONTINUE = fraction -> true;

  private static MediaCore.Source createSource(MediaCore.Range... ranges) {
    return new MediaCore.Source(48_000, 1, ranges);
  }

  private static long process(double speed, DoublePredicate onProgress, MediaCore.Source... sources) {
    return MediaCore.processAudio(
        sources, speed, true, 0.5, 100, 300, "output.wav", 44_100, 2, true, onProgress);
  }

  private static Object runScenario(String name) {
    MediaCore.Range tone = new MediaCore.Range("tone.pcm", 4800, 48_000);
    MediaCore.Range silence = new MediaCore.Range(null, 0, 4800);
    switch (name) {
      case "process":
        return process(1.5, CONTINUE, createSource(tone, silence), createSource(tone));
      case "manyRanges":
        MediaCore.Range[] ranges = new MediaCore.Range[100];
        Arrays.fill(ranges, new MediaCore.Range("tone.pcm", 0, 16));
        MediaCore.Source[] sources = new MediaCore.Source[80];
        Arrays.fill(sources, createSource(ranges));
        return process(1, CONTINUE, sources);
      case "peaks":
        MediaCore.Source source = createSource(silence, new MediaCore.Range("tone.pcm", 0, 3000));
        return Arrays.toString(MediaCore.computePeaks(source, CONTINUE));
      case "cancel":
        return process(1, fraction -> fraction < 0.5, createSource(tone));
      case "listenerThrows":
        DoublePredicate throwingListener =
            fraction -> {
              throw new IllegalStateException("Thrown by the listener");
            };
        return process(1, throwingListener, createSource(tone));
      case "invalidSpeed":
        return process(3, CONTINUE, createSource(tone));
      case "missingFile":
        return MediaCore.computePeaks(createSource(new MediaCore.Range("absent.pcm", 0, 1)), CONTINUE);
      default:
        throw new IllegalArgumentException("Unknown scenario: name=" + name);
    }
  }

  public static void main(String[] arguments) {
    try {
      System.out.print(runScenario(arguments[0]));
    } catch (MediaCore.CoreException error) {
      System.out.print(error.code + ": " + error.getMessage());
    } catch (IllegalStateException error) {
      System.out.print(error.getMessage());
    }
  }
}
