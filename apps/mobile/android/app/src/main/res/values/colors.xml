<resources>
  <color name="accent">#0F766E</color>
  <color name="hero">#115E59</color>
</resources>
