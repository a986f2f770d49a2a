<paths>
    <files-path name="data" path="data/" />
</paths>
