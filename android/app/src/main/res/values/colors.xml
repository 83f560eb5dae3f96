<resources>
    <color name="bootsplash_background">#171a20</color>
</resources>
