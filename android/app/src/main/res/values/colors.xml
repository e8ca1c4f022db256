<resources>
  <color name="brand">#F24F48</color>
  <color name="background">#FFFFFF</color>
  <color name="primary">#C23B35</color>
</resources>
