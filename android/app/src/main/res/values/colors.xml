<resources>
    <color name="accent">#6B3FD4</color>
    <color name="splash_background">#25306B</color>
    <color name="window_background">#F8F7FB</color>
</resources>
