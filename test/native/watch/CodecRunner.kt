// Compiled with the Wear OS app's WatchMessages.kt. watchCodecs.test.ts describes the input and output.
package app.aftertake.wear

private fun parseFields(line: String): Map<String, Any> =
  line.split("\t").associate { field ->
    val (name, value) = field.split("=", limit = 2)
    name to (value.toLongOrNull() ?: value)
  }

private fun runOperation(input: Map<String, Any>): Map<String, Any?> {
  if (input["operation"] == "estimateBufferedMs") {
    val state = RecorderState.entries.first { it.wireName == input["state"] }
    val status = RecorderStatus(state, input["bufferedMs"] as Long, null)
    return mapOf("bufferedMs" to status.estimateBufferedMs(input["elapsedMs"] as Long))
  }
  val command = WatchCommand.entries.first { it.wireName == input["command"] }
  if (input["operation"] == "encodeRequest") {
    return WatchCodec.encodeRequest(command, input["requestId"] as String, input["sentAt"] as Long)
  }
  val reply = WatchCodec.decodeReply(input, command) ?: return emptyMap()
  return mapOf(
    "outcome" to reply.outcome.wireName,
    "message" to reply.message,
    "state" to reply.status.state.wireName,
    "bufferedMs" to reply.status.bufferedMs,
    "clipLengthSec" to reply.status.clipLengthSec,
  )
}

fun main() {
  val output = runOperation(parseFields(System.`in`.readBytes().decodeToString()))
  val line = output.filterValues { it != null }.entries.joinToString("\t") { "${it.key}=${it.value}" }
  System.out.write(line.encodeToByteArray())
  System.out.flush()
}
