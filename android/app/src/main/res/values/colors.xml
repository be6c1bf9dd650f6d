<resources>
    <color name="bootsplash_background">#126b7d</color>
</resources>
