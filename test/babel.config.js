// Metro selects this profile for Hermes. Jest names no engine, so it is set here.
export default {
  presets: [["babel-preset-expo", { unstable_transformProfile: "hermes-stable" }]],
};
