<resources>
    <color name="accent">#B39AFA</color>
    <color name="splash_background">#12173A</color>
    <color name="window_background">#0D0C12</color>
</resources>
