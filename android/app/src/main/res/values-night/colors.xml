<resources>
  <color name="background">#0A0A0A</color>
  <color name="primary">#FF7B75</color>
</resources>
