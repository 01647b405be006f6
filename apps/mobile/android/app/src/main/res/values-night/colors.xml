<resources>
  <color name="accent">#2DD4BF</color>
</resources>
