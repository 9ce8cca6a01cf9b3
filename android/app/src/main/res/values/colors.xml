<resources>
    <color name="canvas">#0E1116</color>
    <color name="accent">#E0B658</color>
</resources>
