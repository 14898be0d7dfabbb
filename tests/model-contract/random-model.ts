// Writes a one-layer Llama model in the GGUF v3 format, with a byte vocabulary and random weights.

const WIDTH = 32;
const ALIGNMENT = 32;
const VALUE_TYPES = { uint32: 4, int32: 5, float32: 6, bool: 7, string: 8, array: 9 };
const TOKEN_TYPES = { normal: 1, unknown: 2, control: 3, byte: 6 };
const FLOAT32_TENSOR_TYPE = 0;

/** A purely random model never closes a string, so `"` ranks first and letters second. */
function getByteBias(byte: number) {
  const character = String.fromCharCode(byte);
  if (character === '"') {
    return 2;
  }
  return /[a-z{]/.test(character) ? 1 : 0;
}

const TOKENS = [
  { text: "<unk>", type: TOKEN_TYPES.unknown, bias: -1 },
  { text: "<s>", type: TOKEN_TYPES.control, bias: -1 },
  { text: "</s>", type: TOKEN_TYPES.control, bias: 0.5 },
  // SentencePiece writes a space as this sign.
  { text: "▁", type: TOKEN_TYPES.normal, bias: 0 },
  ...Array.from({ length: 256 }, (_, byte) => ({
    text: `<0x${byte.toString(16).toUpperCase().padStart(2, "0")}>`,
    type: TOKEN_TYPES.byte,
    bias: getByteBias(byte),
  })),
];

const encodeUint32 = (value: number) => Buffer.from(Uint32Array.of(value).buffer);
const encodeUint64 = (value: number) => Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
const encodeFloat32 = (value: number) => Buffer.from(Float32Array.of(value).buffer);

function encodeString(text: string) {
  return Buffer.concat([encodeUint64(Buffer.byteLength(text)), Buffer.from(text)]);
}

function encodeArray(type: keyof typeof VALUE_TYPES, items: Buffer[]) {
  return Buffer.concat([encodeUint32(VALUE_TYPES[type]), encodeUint64(items.length), ...items]);
}

function encodeEntry(key: string, type: keyof typeof VALUE_TYPES, value: Buffer) {
  return Buffer.concat([encodeString(key), encodeUint32(VALUE_TYPES[type]), value]);
}

function createMetadata(contextLength: number) {
  const tokenTexts = TOKENS.map(({ text }) => encodeString(text));
  const tokenTypes = TOKENS.map(({ type }) => encodeUint32(type));
  return [
    encodeEntry("general.architecture", "string", encodeString("llama")),
    encodeEntry("llama.context_length", "uint32", encodeUint32(contextLength)),
    encodeEntry("llama.embedding_length", "uint32", encodeUint32(WIDTH)),
    encodeEntry("llama.feed_forward_length", "uint32", encodeUint32(WIDTH)),
    encodeEntry("llama.block_count", "uint32", encodeUint32(1)),
    encodeEntry("llama.attention.head_count", "uint32", encodeUint32(1)),
    encodeEntry("llama.attention.layer_norm_rms_epsilon", "float32", encodeFloat32(1e-5)),
    encodeEntry("tokenizer.ggml.model", "string", encodeString("llama")),
    encodeEntry("tokenizer.ggml.tokens", "array", encodeArray("string", tokenTexts)),
    encodeEntry("tokenizer.ggml.token_type", "array", encodeArray("int32", tokenTypes)),
    encodeEntry("tokenizer.ggml.add_space_prefix", "bool", Buffer.of(0)),
  ];
}

/** Returns small seeded random weights. `firstColumn` replaces the first weight of each row. */
function createTensor(name: string, rowCount: number, firstColumn: number[] = []) {
  let seed = 1;
  const weights = Float32Array.from({ length: rowCount * WIDTH }, () => {
    seed = (seed * 48_271) % 2_147_483_647;
    return (seed / 2_147_483_647 - 0.5) * 0.04;
  });
  firstColumn.forEach((weight, rowIndex) => (weights[rowIndex * WIDTH] = weight));
  return { name, shape: [WIDTH, rowCount], weights };
}

function createTensors() {
  const layerMatrices = [
    "attn_q",
    "attn_k",
    "attn_v",
    "attn_output",
    "ffn_gate",
    "ffn_up",
    "ffn_down",
  ];
  // Every embedding starts with 1, which makes the output's first column a bias for each token.
  const ones = TOKENS.map(() => 1);
  const biases = TOKENS.map(({ bias }) => bias);
  return [
    createTensor("token_embd", TOKENS.length, ones),
    createTensor("output", TOKENS.length, biases),
    ...layerMatrices.map((name) => createTensor(`blk.0.${name}`, WIDTH)),
    ...["output_norm", "blk.0.attn_norm", "blk.0.ffn_norm"].map((name) => ({
      name,
      shape: [WIDTH],
      weights: new Float32Array(WIDTH).fill(1),
    })),
  ];
}

/** Returns the content of a GGUF file that llama-server can load. */
export function createRandomModel(contextLength: number) {
  const metadata = createMetadata(contextLength);
  const tensors = createTensors();

  const parts: Buffer[] = [Buffer.from("GGUF"), encodeUint32(3)];
  parts.push(encodeUint64(tensors.length), encodeUint64(metadata.length), ...metadata);
  let dataOffset = 0;
  for (const { name, shape, weights } of tensors) {
    parts.push(encodeString(`${name}.weight`), encodeUint32(shape.length));
    parts.push(...shape.map(encodeUint64), encodeUint32(FLOAT32_TENSOR_TYPE));
    parts.push(encodeUint64(dataOffset));
    dataOffset += weights.byteLength;
  }

  const header = Buffer.concat(parts);
  const paddedHeader = Buffer.concat([header], Math.ceil(header.length / ALIGNMENT) * ALIGNMENT);
  return Buffer.concat([
    paddedHeader,
    ...tensors.map(({ weights }) => Buffer.from(weights.buffer)),
  ]);
}
